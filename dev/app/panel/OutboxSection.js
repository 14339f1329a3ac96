import { useState } from 'react';
import { aozora } from '../../sample/companies.js';
import { control, usePolled } from './controls.js';

export function OutboxSection() {
  const messages = usePolled('/outbox') ?? [];
  const [failure, setFailure] = useState();

  function invite(form) {
    setFailure(null);
    const displayName = form.get('name').trim();
    const email = `${displayName.toLowerCase().replace(/\s+/g, '.')}@${aozora.domain}`;
    control('/invitations', { tenantCode: aozora.code, displayName, email }).catch(setFailure);
  }

  return (
    <section>
      <h2>Outgoing mail and SMS</h2>
      <p>Invitations and sign-in codes arrive here. Ken Mori gets his by SMS.</p>
      <form className="row" action={invite}>
        <input name="name" aria-label="Newcomer’s name" defaultValue="Jun Ota" required />
        <button>Invite to {aozora.code}</button>
      </form>
      {failure && <p role="alert">{failure.message}</p>}
      {messages.map(({ channel, to, text }, position) => (
        <div key={position}>
          <strong>
            {channel === 'sms' ? 'SMS' : 'Mail'} to {to}
          </strong>
          <p>{text}</p>
        </div>
      ))}
    </section>
  );
}
