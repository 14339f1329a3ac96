import { useStore } from 'zustand';
import { usePolled } from './controls.js';

const PERMISSIONS = { screening: 'Call screening', overlay: 'Overlay', callLog: 'Call log' };
const STRANGERS = [
  { label: 'A stranger', number: '+81312340000' },
  { label: 'Withheld', number: null },
];
const LOG_LINES = 5;

export function CallsSection({ phone }) {
  const { callPermissions, callLog, dialled } = useStore(phone);
  const colleagues = usePolled('/callers') ?? [];
  if (!phone.ring) return null;

  const allow = (name, isAllowed) => phone.setState({ callPermissions: { ...callPermissions, [name]: isAllowed } });
  return (
    <section>
      <h2>Ring the phone</h2>
      <div className="row">
        {[...colleagues, ...STRANGERS].map(({ label, number }) => (
          <button key={label} onClick={() => phone.ring(number)}>
            {label}
          </button>
        ))}
      </div>
      <form className="row" action={(form) => phone.ring(form.get('number'))}>
        <input name="number" type="tel" required aria-label="Calling number" placeholder="Any other number" />
        <button>Ring</button>
      </form>
      <div className="row">
        {Object.entries(PERMISSIONS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={callPermissions[name]}
              onChange={({ target }) => allow(name, target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
      <h2>The phone’s call log</h2>
      {callLog.length === 0 && <p>No incoming calls yet.</p>}
      {callLog.slice(0, LOG_LINES).map(({ number, outcome }, position) => (
        <p key={callLog.length - position}>
          {number}: {outcome}
        </p>
      ))}
      {dialled && <p>Last handed to the dialler: {dialled}</p>}
    </section>
  );
}
