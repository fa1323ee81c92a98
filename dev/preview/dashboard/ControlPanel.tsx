import {useState, type ReactElement} from 'react';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/timeUnits';
import type {DevState} from '../../DevServerClient';
import {publishClockOffset} from '../browser/clockChannel';
import {DEMO_ADMIN_PIN, isTvLinked} from './demoSetup';
import {devServer, TV_LABELS} from './devices';
import {MailInbox} from './MailInbox';
import {usePolledValue} from './usePolledValue';

const CHECKOUT_LEAD_MS = 3 * SECOND_MS;
const CLOCK_STEPS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

const getServerState = (): Promise<DevState> => devServer.getState();

async function setClock(nowMs: number): Promise<void> {
  await devServer.setClock(nowMs);
  publishClockOffset((await devServer.getState()).clockOffsetMs);
}

function formatInstant(instant: string): string {
  return new Date(instant).toLocaleString('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

export function ControlPanel(): ReactElement {
  const state = usePolledValue(getServerState, SECOND_MS);
  const [failure, setFailure] = useState<string>();
  if (!state || !TV_LABELS.every(isTvLinked)) {
    return <p className="panel secondary">Linking the two TVs…</p>;
  }
  const nowMs = Date.parse(state.now);
  const stay =
    state.demoStay && Date.parse(state.demoStay.checkoutAt) > nowMs
      ? state.demoStay
      : null;
  const runAction = (action: Promise<void>): void => {
    action.then(
      () => setFailure(undefined),
      (error: Error) => setFailure(error.message),
    );
  };

  return (
    <div className="column panel">
      <h1>Afterstay preview</h1>
      <section className="card">
        <h2>Booking at {state.demoPropertyName}</h2>
        {stay ? (
          <>
            <p className="secondary">
              {stay.guestFirstName} is watching on her own accounts, and checks
              out {formatInstant(stay.checkoutAt)}.
            </p>
            <button
              className="primary"
              onClick={() =>
                runAction(
                  setClock(Date.parse(stay.checkoutAt) - CHECKOUT_LEAD_MS),
                )
              }>
              Skip to checkout
            </button>
            <div className="row">
              <button
                onClick={() => runAction(devServer.changeBooking('extend'))}>
                Extend by a day
              </button>
              <button
                onClick={() => runAction(devServer.changeBooking('cancel'))}>
                Cancel
              </button>
            </div>
          </>
        ) : (
          <>
            <p className="secondary">
              The guest has left. The phone's Activity tab has the result.
            </p>
            <button
              className="primary"
              onClick={() => runAction(devServer.changeBooking('restart'))}>
              Book another stay
            </button>
          </>
        )}
        {failure && <p className="failure">{failure}</p>}
      </section>
      <section className="card">
        <h2>Clock: {formatInstant(state.now)}</h2>
        <div className="row">
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
            <button
              key={label}
              onClick={() => runAction(setClock(nowMs + stepMs))}>
              {label}
            </button>
          ))}
        </div>
      </section>
      <section className="card">
        <h2>Remote</h2>
        <p className="secondary">
          Click a TV, then use the arrow keys, Enter (Select) and Escape (Back).
          For Admin, hold Escape and M for 5 s; the PIN is {DEMO_ADMIN_PIN}.
        </p>
      </section>
      <MailInbox />
    </div>
  );
}
