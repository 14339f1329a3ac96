import { usePolled } from './controls.js';

export function MailSection() {
  const deliveries = usePolled('/mail') ?? [];
  return (
    <section>
      <h2>Mail that people sent</h2>
      {deliveries.length === 0 && (
        <p>Send a mail in the app. It shows here as the mail server received it, with its label header.</p>
      )}
      {deliveries.map(({ from, to, subject, labelHeader, attachments }, position) => (
        <div key={position}>
          <strong>{subject || '(No subject)'}</strong>
          <p>
            {from} → {to.join(', ')}
          </p>
          {attachments.length > 0 && <p>Attached: {attachments.join(', ')}</p>}
          <small>
            <code>{labelHeader ? `msip_labels: ${labelHeader}` : 'No label header'}</code>
          </small>
        </div>
      ))}
      <p>Daniel starts without a mail account: sign in as him to connect one.</p>
    </section>
  );
}
