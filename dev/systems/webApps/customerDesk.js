import { markup } from '../../../server/src/platform/http/page.js';
import { customers } from './customers.js';
import { dayFromToday, row, sampleApp, yen } from './layout.js';

export function customerDesk({ addressOf }) {
  const app = sampleApp('Customer desk', '#00695f');

  app.get('/', (req, res) => {
    const words = String(req.query.q ?? '');
    const rows = customers
      .filter(({ name }) => name.toLowerCase().includes(words.toLowerCase()))
      .map(({ id, name, trade, stage }) =>
        row({ href: `/customers/${id}`, title: name, note: trade, value: markup`<mark>${stage}</mark>` }),
      );
    res.page(
      'Customers',
      markup`<form><input type="search" name="q" value="${words}" placeholder="Find a customer" aria-label="Find a customer"></form>
<section>${rows.length > 0 ? rows : row({ title: 'No customer has that name' })}</section>`,
    );
  });

  app.get('/customers/:id', (req, res, next) => {
    const customer = customers.find(({ id }) => id === req.params.id);
    if (!customer) return next();
    const { id, name, trade, contact, deal, amount, closesInDays } = customer;
    const email = `${contact.split(' ')[1].toLowerCase()}@${id}.example`;
    res.page(
      name,
      markup`<small>${trade}</small>
<div class="figures"><section><small>${deal}</small>${yen(amount)}</section>
<section><small>Closing date</small>${dayFromToday(closesInDays)}</section></div>
<h2>Contact</h2>
<section>${row({ href: `mailto:${email}?subject=${encodeURIComponent(deal)}`, title: contact, note: email, value: markup`<mark>Write</mark>` })}</section>
<h2>Activity</h2>
<section>${row({ title: 'Call about unit prices', note: req.person.displayName, value: dayFromToday(-1) })}
${row({ title: 'Samples delivered', note: 'Logistics', value: dayFromToday(-8) })}</section>
<a href="${addressOf('pipeline')}/">See the deal in Sales pipeline</a>
<a href="https://www.${id}.example/">Public website</a>`,
    );
  });

  return app;
}
