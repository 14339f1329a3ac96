import { markup } from '../../../server/src/platform/http/page.js';
import { customers, totalOf } from './customers.js';
import { dayFromToday, row, sampleApp, yen } from './layout.js';

const STAGES = ['Qualified', 'Quote sent', 'Negotiation', 'Won'];

const dealsAt = (...stages) => customers.filter(({ stage }) => stages.includes(stage));

export function pipeline({ addressOf }) {
  const app = sampleApp('Sales pipeline', '#a82a4b');

  const dealRow = ({ id, name, deal, amount, closesInDays }) =>
    row({
      href: `${addressOf('crm')}/customers/${id}`,
      title: deal,
      note: `${name} · ${dayFromToday(closesInDays)}`,
      value: yen(amount),
    });

  const stageSection = (stage) => markup`<h2>${stage} · ${yen(totalOf(dealsAt(stage)))}</h2>
<div class="bar" style="width: ${(300 * totalOf(dealsAt(stage))) / totalOf(customers)}%"></div>
<section>${dealsAt(stage).map(dealRow)}</section>`;

  app.get('/', (_req, res) =>
    res.page(
      'This quarter',
      markup`<div class="figures"><section><small>Open</small>${yen(totalOf(dealsAt(...STAGES.slice(0, -1))))}</section>
<section><small>Won</small>${yen(totalOf(dealsAt('Won')))}</section></div>
<a href="/forecast">Export the forecast</a>${STAGES.map(stageSection)}`,
    ),
  );

  app.get('/forecast', (_req, res) => {
    const lines = customers.map(({ name, deal, stage, amount }) => [name, deal, stage, amount].join());
    res.attachment('Forecast.csv').send(['Customer,Deal,Stage,Amount', ...lines].join('\r\n'));
  });

  return app;
}
