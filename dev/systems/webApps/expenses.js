import { markup } from '../../../server/src/platform/http/page.js';
import { dayFromToday, row, sampleApp, yen } from './layout.js';

const CLAIM_FORM = markup`<form name="claim" method="post" action="/claims">
<label>Purpose <input name="purpose" required></label>
<label>Amount in yen <input name="amount" type="number" min="1" required></label>
<div class="pair"><label>Approver <input name="approver" required></label>
<button type="button" onclick="window.open('/approvers', 'picker', 'width=400,height=500')">Choose…</button></div>
<button>Submit claim</button></form>
<a href="/rates">Download the travel rates</a>
<a href="https://fares.example/">Look up a train fare</a>`;

// As old intranet pickers do, it writes straight into its opener's form.
const PICKER_SCRIPT = markup`<script>
  for (const link of document.links) link.onclick = () => {
    opener.document.claim.approver.value = link.querySelector('b').textContent;
    window.close();
    return false;
  };
  document.querySelector('input').oninput = ({ target }) => {
    for (const link of document.links) link.hidden = !link.textContent.toLowerCase().includes(target.value.toLowerCase());
  };
</script>`;

const RATES = 'Item,Limit in yen\r\nHotel in Tokyo or Osaka,14000\r\nHotel elsewhere,11000\r\nDaily allowance,2500\r\n';

export function expenses({ company }) {
  const app = sampleApp('Expenses', '#3a4a9f');
  const approver = company.people.at(-1).displayName;
  const claims = company.people.flatMap(({ email }) => [
    { email, purpose: 'Shinkansen to Kyoto', amount: 28_340, approver, day: -4, status: 'Approved' },
    { email, purpose: 'Lunch with Minato Foods', amount: 9600, approver, day: -12, status: 'Paid' },
  ]);

  app.get('/', (req, res) => {
    const rows = claims
      .filter(({ email }) => email === req.person.email)
      .map((claim) =>
        row({
          title: claim.purpose,
          note: `${yen(claim.amount)} · ${dayFromToday(claim.day)} · ${claim.approver}`,
          value: markup`<mark>${claim.status}</mark>`,
        }),
      );
    res.page('My claims', markup`<a class="button" href="/claims/new">New claim</a><section>${rows}</section>`);
  });

  app.get('/claims/new', (_req, res) => res.page('New expense claim', CLAIM_FORM));

  app.post('/claims', (req, res) => {
    claims.unshift({ ...req.body, email: req.person.email, day: 0, status: 'Waiting' });
    res.redirect(303, '/');
  });

  app.get('/approvers', (req, res) => {
    const rows = company.people
      .filter((person) => person !== req.person)
      .map(({ displayName, title, unit }) =>
        row({ href: '#', title: displayName, note: `${title}, ${unit.split('/').at(-1)}` }),
      );
    const search = markup`<input type="search" placeholder="Name or department" aria-label="Name or department">`;
    res.page('Choose an approver', markup`${search}<section>${rows}</section>${PICKER_SCRIPT}`, { bare: true });
  });

  app.get('/rates', (_req, res) => res.attachment('Travel rates.csv').send(RATES));

  return app;
}
