import {fetchMailbox} from '../mailbox';
import {usePolledValue} from './usePolledValue';

const VISIBLE_EMAIL_COUNT = 6;

export function MailboxSection() {
  const emails =
    usePolledValue(() => fetchMailbox(window.previewApiBaseUrl)) ?? [];
  return (
    <section>
      <h2>Mailbox</h2>
      {emails.length === 0 && <p>Sign-in codes and other email arrive here.</p>}
      {emails.slice(0, VISIBLE_EMAIL_COUNT).map(email => (
        <details key={email.sent_at + email.to}>
          <summary>
            {email.subject} <small>{email.to}</small>
          </summary>
          <pre>{email.text}</pre>
        </details>
      ))}
    </section>
  );
}
