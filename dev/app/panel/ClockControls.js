import { DAY, HOUR, MINUTE, SECOND } from '@inro/rules/limits.js';
import { useState } from 'react';
import { useStore } from 'zustand';
import { control, usePolled } from './controls.js';
import { Choice } from './inputs.js';

const TOKYO_OFFSET_MS = 9 * HOUR;

const inTokyo = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Tokyo',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

/** From now to that time on the coming Monday in Tokyo, where the sample companies are. */
function untilMonday(timeOfDay) {
  const wallNow = Date.now() + TOKYO_OFFSET_MS;
  const daysAhead = (8 - new Date(wallNow).getUTCDay()) % 7;
  return daysAhead * DAY + timeOfDay - (wallNow % DAY);
}

const MOVES = {
  'Monday 10:00': () => untilMonday(10 * HOUR),
  'Monday 17:59:45': () => untilMonday(18 * HOUR - 15 * SECOND),
  'Monday 18:00': () => untilMonday(18 * HOUR),
  '+31 minutes': (offsetMs) => offsetMs + 31 * MINUTE,
  'Real time': () => 0,
};

const CLOCKS = { both: 'both clocks', phone: 'only the phone’s', server: 'only the server’s' };

async function moveClocks(phone, which, move) {
  const serverOffsetMs = move((await control('/clock')).now - Date.now());
  if (which !== 'phone') await control('/clock', { offsetMs: serverOffsetMs });
  if (which === 'both') phone.setState({ clockOffsetMs: serverOffsetMs });
  if (which === 'phone') phone.setState(({ clockOffsetMs }) => ({ clockOffsetMs: move(clockOffsetMs) }));
}

export function ClockControls({ phone }) {
  const [which, setWhich] = useState('both');
  const clock = usePolled('/clock');
  const phoneOffsetMs = useStore(phone, (state) => state.clockOffsetMs);
  return (
    <section>
      <h2>Time</h2>
      {clock && (
        <p>
          Server {inTokyo.format(clock.now)}, phone {inTokyo.format(clock.realNow + phoneOffsetMs)}, in Tokyo.
        </p>
      )}
      <Choice label="Move" value={which} options={CLOCKS} onChange={setWhich} />
      <div className="row">
        {Object.entries(MOVES).map(([name, move]) => (
          <button key={name} onClick={() => moveClocks(phone, which, move)}>
            {name}
          </button>
        ))}
      </div>
      <p>Add 31 minutes in the background to see the idle lock, or offline to see the session end.</p>
    </section>
  );
}
