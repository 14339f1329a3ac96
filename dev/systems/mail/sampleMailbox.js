import { DAY, HOUR, MINUTE } from '@inro/rules/limits.js';
import { buildMail } from './buildMail.js';
import { sampleLabels } from './labels.js';
import { drawChart } from './pictures.js';

const { confidential, internal } = sampleLabels;
const MINATO = 'Minato Foods <purchasing@minato-foods.example>';
const READ = ['\\Seen'];

let chart;

const aozoraMail = (colleague, firstName) => [
  {
    ago: 35 * MINUTE,
    from: MINATO,
    cc: colleague('hiro'),
    label: confidential,
    subject: 'Request for quotation: spring range',
    html: `<p>Could you send the figures by next Friday, ${firstName}? We plan to order:</p>
      <table><tr><th>Item</th><th>Cases</th><th>Delivery</th></tr>
      <tr><td>Yuzu dressing</td><td>1,200</td><td>1 March</td></tr>
      <tr><td>Sakura tea</td><td>800</td><td>8 March</td></tr>
      <tr><td>Bamboo shoots</td><td>450</td><td>22 March</td></tr></table>
      <p>Prices should include <b>chilled delivery</b> to our Shinagawa depot.
      <span style="color:#d00000">Please keep the volumes to yourselves.</span></p>
      <p>Kind regards,<br>Emi Hayashi, Purchasing</p>`,
    attachments: [
      {
        filename: 'Spring range.csv',
        content:
          'Item,Cases,Delivery\nYuzu dressing,1200,1 March\nSakura tea,800,8 March\nBamboo shoots,450,22 March\n',
      },
    ],
  },
  {
    ago: HOUR,
    from: colleague('aya'),
    label: internal,
    subject: '経費精算の締切について',
    text: '今月の締切は22日です。\n\n領収書の原本は、経理部（5階）までお持ちください。\n締切を過ぎた分は、翌月のお支払いとなります。\n\n経理部 小林',
  },
  {
    ago: 5 * HOUR,
    from: colleague('ken'),
    cc: [colleague('yui'), colleague('hiro')],
    label: confidential,
    subject: 'Sales East: six months in one chart',
    html: `<p>Last month was our best so far.</p><img src="cid:chart" alt="Monthly sales, rising">
      <ul><li>Chilled foods are up by 28%.</li><li>Two new accounts start next quarter.</li></ul>
      <p>Questions to <a href="mailto:aya.kobayashi@aozora.example?subject=Sales%20East">Aya in Finance</a>.</p>`,
    attachments: [{ filename: 'sales.png', cid: 'chart', content: chart }],
  },
  {
    ago: 20 * HOUR,
    from: 'Harbour Weekly <news@harbour-weekly.example>',
    subject: 'Freight rates ease for a third week',
    html: `<table role="presentation" width="640"><tr><td><img src="https://harbour-weekly.example/banner.png" width="640" alt="Harbour Weekly"></td></tr>
      <tr><td><h1>Freight rates ease again</h1><p>Spot rates from Yokohama fell by 4% as new ships entered service.</p>
      <ol><li>Kobe extends its gate hours.</li><li>Reefer space stays tight until April.</li></ol><hr>
      <p><small><a href="https://harbour-weekly.example/issues">Read this issue online</a></small></p></td></tr></table>`,
  },
  {
    ago: 2 * DAY,
    flags: [...READ, '\\Answered'],
    from: colleague('daniel'),
    label: internal,
    subject: 'Re: Warehouse slots in February',
    html: '<p>Two bays are free from the 8th. Shall I hold them?</p><blockquote>Is there chilled space for forty pallets in February?</blockquote>',
  },
  {
    ago: 2 * DAY + 3 * HOUR,
    flags: READ,
    from: colleague('rin'),
    subject: 'Fire drill on Thursday',
    text: 'Please use the north staircase.\n\nThe alarm sounds at 11:00, and we meet in the square by the station.\n\nRin',
  },
  {
    ago: 3 * DAY,
    flags: [...READ, '\\Flagged'],
    from: colleague('hiro'),
    subject: 'Notes from the Osaka visit',
    text: 'Three follow-ups for our side.\n\n1. Send samples of the new dressing.\n2. Confirm the payment terms.\n3. Book the next visit.\n\nHiro',
  },
  {
    ago: 9 * DAY,
    flags: READ,
    from: colleague('yui'),
    label: sampleLabels.public,
    subject: 'Our stand at the food fair',
    text: 'We have stand B-14, next to the main entrance. Feel free to tell your customers.',
  },
  {
    ago: 2 * DAY - HOUR,
    folder: 'Sent',
    flags: READ,
    to: colleague('daniel'),
    label: internal,
    subject: 'Re: Warehouse slots in February',
    text: 'Yes, please hold both. Thank you!',
  },
  {
    ago: 40 * DAY,
    folder: 'Customers',
    flags: READ,
    from: MINATO,
    subject: 'Thank you for the winter range',
    text: 'Everything arrived on time and in good order.',
  },
];

const kuroganeMail = (colleague) => [
  {
    ago: 2 * HOUR,
    from: colleague('takeshi'),
    label: confidential,
    subject: 'Every mail needs a label',
    text: 'Choose a sensitivity label before you send. When in doubt, use Confidential.',
  },
  {
    ago: DAY,
    flags: READ,
    from: colleague('naoko'),
    label: internal,
    subject: '融資審査会の日程',
    text: '次回の審査会は来週火曜日の10時からです。資料は前日までにご提出ください。',
  },
];

export async function fillMailbox(mailbox, company, person) {
  chart ??= await drawChart();
  const named = ({ displayName, email }) => ({ name: displayName, address: email });
  const colleague = (handle) => named(company.people.find((candidate) => candidate.handle === handle));
  const mails = (company.code === 'AOZORA' ? aozoraMail : kuroganeMail)(colleague, person.displayName.split(' ')[0]);
  mailbox.createMailbox('Customers');
  for (const { ago, folder = 'INBOX', flags, ...fields } of mails.reverse()) {
    if (fields.from?.address === person.email) continue;
    const date = new Date(Date.now() - ago);
    const raw = await buildMail({ from: named(person), to: named(person), date, ...fields });
    mailbox.addMessage(folder, { raw, flags, internaldate: date });
  }
}
