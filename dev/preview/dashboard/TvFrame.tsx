import {useCallback, useEffect, type ReactElement} from 'react';
import {toAppUrl} from '../../toAppUrl';
import {linkTvOnce} from './demoSetup';
import {findPhoneControls, findTvControls, getDeviceUrl} from './devices';
import {usePolledValue} from './usePolledValue';

const STATUS_INTERVAL_MS = 250;

export function TvFrame({label}: {label: string}): ReactElement {
  const status = usePolledValue(
    useCallback(() => findTvControls(label)?.getStatus(), [label]),
    STATUS_INTERVAL_MS,
  );
  const tv = findTvControls(label);
  const url = getDeviceUrl('tv', label);
  const linkUrl = status?.linkUrl;

  useEffect(() => {
    if (tv) {
      void linkTvOnce(label, tv);
    }
  }, [label, tv]);

  return (
    <section className="device tv" aria-label={`${label} TV`}>
      <div className="row">
        <h2>{label} TV</h2>
        {linkUrl && (
          <button
            onClick={() => findPhoneControls()?.openUrl(toAppUrl(linkUrl))}>
            Scan with the phone
          </button>
        )}
        <button onClick={() => tv?.signInGuest()}>Sign in to apps</button>
        <button onClick={() => tv?.setConnected(!status?.isConnected)}>
          {status?.isConnected === false ? 'Reconnect' : 'Disconnect'}
        </button>
        <button onClick={() => tv?.setPoweredOn(!status?.isPoweredOn)}>
          {status?.isPoweredOn === false ? 'Plug in' : 'Unplug'}
        </button>
        <a href={url}>Full size</a>
      </div>
      <div className="frame">
        <iframe title={label} src={url} />
      </div>
      <p className="secondary">
        Signed in: {status?.signedInLabels.join(', ') || 'nothing'}
      </p>
    </section>
  );
}
