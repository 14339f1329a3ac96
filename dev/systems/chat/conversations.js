const HOUR = 60;
const DAY = 24 * HOUR;

/**
 * Each line is [minutes ago, sender, body, extras]. `answers` is the number of an earlier line, and `attaches` names
 * one of the sample attachments. `unread` says how many of the last lines a person has not read.
 */
export const conversations = {
  aozora: [
    {
      title: 'Sales East',
      members: ['hiro', 'mika', 'ken', 'yui', 'daniel', 'aya'],
      unread: { mika: 3, hiro: 3 },
      lines: [
        [
          DAY + 190,
          'hiro',
          'We closed the quarter at 104% of plan. Thank you, everyone.',
          { love: ['mika', 'yui', 'ken'] },
        ],
        [DAY + 184, 'yui', '東日本営業部で一番の数字だそうです。お疲れさまでした！'],
        [
          DAY + 60,
          'daniel',
          'The Kawasaki warehouse has room again for 800 cases from next week.',
          { thanks: ['ken'] },
        ],
        [22, 'yui', 'Minato Foods wants the quote before noon. Who has the latest figures?'],
        [
          19,
          'mika',
          'I do. Unit price drops to ¥1,280.',
          { correctedTo: 'I do. Unit price drops to ¥1,180 above 500 cases.' },
        ],
        [17, 'yui', 'That works for them.', { answers: 5, like: ['ken', 'hiro', 'daniel'] }],
        [5, 'ken', 'Revised quote is attached', { attaches: 'quote' }],
        [5, 'ken', '@Mika can you check the totals?'],
        [4, 'ken', 'Delivery dates moved by a week.'],
      ],
    },
    {
      members: ['mika', 'yui'],
      unread: { mika: 2 },
      lines: [
        [48, 'mika', '港フーズの山本さんから、サンプルを見たいと連絡がありました。今日行けますか？'],
        [32, 'yui', '見積書も一緒にお持ちしますね。'],
        [31, 'yui', '承知しました。午後に伺います'],
      ],
    },
    {
      title: 'Launch planning',
      members: ['mika', 'ken', 'daniel', 'hiro'],
      lines: [
        [3 * DAY + 95, 'hiro', 'Let us settle the shelf layout for the spring range this week.'],
        [3 * DAY + 80, 'ken', 'Three facings each, with the yuzu tea at eye level?', { looking: ['mika'] }],
        [3 * DAY + 20, 'mika', 'Like this, from the showroom', { attaches: 'shelf', like: ['ken', 'hiro'] }],
      ],
    },
    {
      members: ['mika', 'daniel'],
      lines: [
        [3 * DAY + 4 * HOUR, 'daniel', 'Is the Sendai order going on pallets or as loose cases?'],
        [3 * DAY + 3 * HOUR, 'mika', 'Pallets. Their dock opens at seven.'],
        [3 * DAY + 2 * HOUR, 'daniel', 'Thanks, that settles it'],
      ],
    },
    {
      title: 'IT help desk',
      members: ['rin', 'mika', 'ken', 'yui', 'hiro', 'aya', 'daniel'],
      mutedBy: ['mika'],
      lines: [
        [5 * DAY, 'aya', 'The printer on the third floor is offline again.'],
        [
          5 * DAY - 25,
          'rin',
          'It is back. If it happens again, write to rin.abe@aozora.example',
          { answers: 1, done: ['aya'] },
        ],
        [4 * DAY, 'rin', 'Maintenance on Saturday 22:00'],
      ],
    },
    {
      members: ['mika', 'hiro'],
      lines: [
        [8 * DAY + 10, 'hiro', 'I have booked the 08:12 to Nagoya for both of us.'],
        [8 * DAY, 'mika', 'See you at the station'],
      ],
    },
    {
      title: 'Osaka branch',
      members: ['aya', 'mika', 'ken', 'rin'],
      lines: [
        [12 * DAY + HOUR, 'ken', 'Two guests from Naniwa Stores are coming at three.'],
        [12 * DAY, 'aya', 'Visitor passes are ready'],
      ],
    },
  ],
  kurogane: [
    {
      title: 'Marunouchi Branch',
      members: ['takeshi', 'naoko'],
      unread: { naoko: 1 },
      lines: [
        [3 * HOUR, 'naoko', 'The client review for Aozora Trading is ready for your comments.'],
        [2 * HOUR, 'takeshi', 'Thank you. Please leave account numbers out of the summary page.'],
      ],
    },
  ],
};
