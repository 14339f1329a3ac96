import { useState } from 'react';
import { SAMPLE_PASSWORD } from '../../sample/companies.js';

const BACK_IN = 'set App list to “Not checked”, tap “Back to sign-in”, and sign in again.';

const CHECKS = {
  'Blocklist logout': {
    Do: 'under Phone, tick com.example.screenrecorder. Under Policy, set App list to “Block screenrecorder, filedrop”.',
    See: 'Mika is signed out, and Blocked names the app. Signing in leads there too.',
    Undo: BACK_IN,
  },
  'Allowlist logout': {
    Do: 'under Policy, set App list to “Require antivirus”.',
    See: 'Mika is signed out, and Blocked says that the app is required. Signing in leads there too.',
    Undo: BACK_IN,
  },
  'Copy disabled': {
    Do: 'under Policy, untick “Allow copy and paste”. In Chat, open Sales East, then press and hold a message.',
    See: 'the menu has no Copy.',
    Undo: 'tick it again, and Copy appears.',
  },
  'Usage hours': {
    Do: 'under Policy, set Usage hours to “Weekdays 09:00–18:00”. Under Time, press “Monday 18:00”.',
    See: 'Blocked says “outside usage hours”.',
    Undo: 'press “Real time” and set Usage hours to “No limit”. The app opens again by itself.',
  },
  'Office file view': {
    Do: 'from Home, open Files, Sales drive and “Spring range proposal.docx”.',
    See: 'its pages, with no way to download or share them.',
  },
  'Encrypted archive': {
    Do: `in Sales drive, open 契約書一式.7z with the password ${SAMPLE_PASSWORD}. Go back, open it again, and give a wrong password three times.`,
    See: 'first its entries, then “Failed to open”.',
  },
  'Caller ID': {
    Do: 'under Ring the phone, press Ken Mori. He is in the directory, and not in the phone’s own book.',
    See: 'a card with his name and company. The phone’s call log shows only the number.',
    Undo: 'tap the card.',
  },
  'Unknown-call blocking': {
    Do: 'under Policy, tick “Block unknown calls”. Under Ring the phone, press “A stranger”.',
    See: 'the phone’s call log says “rejected”.',
    Undo: 'untick it.',
  },
  'Chat edit rules': {
    Do: 'in Chat, open Launch planning and send a message. Press and hold it, tap Edit, change it and save. Then hold the photo.',
    See: 'the message says “edited”, and the photo’s menu has no Edit.',
  },
  'Mail label': {
    Do: 'under Policy, tick “Require a label on mail”. In Mail, tap the pencil, write to Ken and send. Choose a label and send again.',
    See: 'an error the first time. Then the mail and its label show under Mail that people sent.',
    Undo: 'untick it.',
  },
  'Directory filter': {
    Do: 'from Home, open Directory. Then tap the Sales chip to remove it.',
    See: 'first only Sales, then everyone.',
    Undo: 'tap the “Company default” chip.',
  },
  'Sign-out cleanup': {
    Do: 'from Home, open Settings and sign out. Under Phone, press “Close and reopen the app”.',
    See: 'only Sign-in: no mail, chat or file.',
  },
};
const NAMES = Object.keys(CHECKS);

export function ChecksSection() {
  const [chosen, setChosen] = useState(null);
  return (
    <div className="checks">
      <section>
        <h2>{chosen ? `Acceptance check: ${chosen}` : 'The twelve acceptance checks'}</h2>
        <div className="row">
          {NAMES.map((name, position) => (
            <button
              key={name}
              title={name}
              aria-pressed={name === chosen}
              onClick={() => setChosen(name === chosen ? null : name)}
            >
              {position + 1}
            </button>
          ))}
        </div>
        {!chosen && <p>Under Sample logins, press Mika Sato, and tap Sign in on the phone. Then pick a number.</p>}
        {Object.entries(CHECKS[chosen] ?? {}).map(([step, words]) => (
          <p key={step}>
            <strong>{step}:</strong> {words}
          </p>
        ))}
      </section>
    </div>
  );
}
