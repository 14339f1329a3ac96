import { SAMPLE_PASSWORD } from '../../sample/companies.js';

const CHECKS = {
  'Blocklist logout': 'Policy: block screenrecorder. Phone: install it. Sign in: Blocked names the app.',
  'Allowlist logout': 'Policy: require antivirus, and leave it uninstalled. Sign in: Blocked says it is required.',
  'Copy disabled': 'Policy: untick “Allow copy and paste”. Press and hold a chat message: there is no Copy.',
  'Usage hours': 'Policy: weekdays 09:00–18:00. Time: Monday 18:00. Blocked says “outside usage hours”.',
  'Office file view': 'Open “Spring range proposal.docx” in Files. Its pages show, with no way to download or share.',
  'Encrypted archive': `Open 契約書一式.7z in Files with ${SAMPLE_PASSWORD}. As another person, try three wrong passwords.`,
  'Caller ID': 'Ring the phone as a colleague. The card shows name and company; the call log shows only the number.',
  'Unknown-call blocking': 'Policy: block unknown calls. Ring as a stranger: the call log says it was rejected.',
  'Chat edit rules': 'Press and hold your own message and edit it. Your photo in “Launch planning” has no Edit.',
  'Mail label': 'Policy: require a label. Send a mail without one, then with one, and read its header on this page.',
  'Directory filter': 'Open Directory: only Sales shows. Remove the Sales chip: everyone shows.',
  'Sign-out cleanup': 'Sign out in Settings. Phone: close and reopen the app. Only Sign-in shows.',
};

export function ChecksSection() {
  return (
    <section>
      <h2>The twelve acceptance checks</h2>
      <p>Sign in as Mika Sato. Undo each change before the next check.</p>
      {Object.entries(CHECKS).map(([name, steps], position) => (
        <details key={name}>
          <summary>
            {position + 1}. {name}
          </summary>
          <p>{steps}</p>
        </details>
      ))}
    </section>
  );
}
