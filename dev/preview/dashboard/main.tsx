import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';
import {signInPhone} from './demoSetup';
import {getDeviceUrl, PHONE_LABEL, TV_LABELS} from './devices';
import {TvFrame} from './TvFrame';

function Dashboard(): ReactElement {
  const phoneUrl = getDeviceUrl('phone', PHONE_LABEL);
  return (
    <main className="dashboard">
      <ControlPanel />
      <div className="column">
        {TV_LABELS.map(label => (
          <TvFrame key={label} label={label} />
        ))}
      </div>
      <section className="device phone">
        <div className="row">
          <h2>The host's phone</h2>
          <a href={phoneUrl}>Full size</a>
        </div>
        <div className="frame">
          <iframe title={PHONE_LABEL} src={phoneUrl} />
        </div>
      </section>
    </main>
  );
}

await signInPhone();
createRoot(document.getElementById('root') as HTMLElement).render(
  <Dashboard />,
);
