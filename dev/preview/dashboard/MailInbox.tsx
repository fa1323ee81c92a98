import type {ReactElement} from 'react';
import type {DevMail} from '../../DevServerClient';
import {toAppUrl} from '../../toAppUrl';
import {devServer, findPhoneControls} from './devices';
import {usePolledValue} from './usePolledValue';

const MAIL_INTERVAL_MS = 1_000;
const SHOWN_MAIL_COUNT = 4;

const listMail = (): Promise<DevMail[]> => devServer.listMail();

export function MailInbox(): ReactElement {
  const messages = usePolledValue(listMail, MAIL_INTERVAL_MS) ?? [];
  return (
    <section className="card">
      <h2>Mail inbox</h2>
      {messages.length === 0 && (
        <p className="secondary">Sign-in links and alerts arrive here.</p>
      )}
      {messages
        .slice(0, SHOWN_MAIL_COUNT)
        .map(({id, to, subject, text, links}) => (
          <div key={id} className="mail">
            <details>
              <summary>{subject}</summary>
              <p className="secondary">
                To {to}: {text}
              </p>
            </details>
            {links.length > 0 && (
              <button
                onClick={() =>
                  findPhoneControls()?.openUrl(toAppUrl(links[0]))
                }>
                Open link on the phone
              </button>
            )}
          </div>
        ))}
    </section>
  );
}
