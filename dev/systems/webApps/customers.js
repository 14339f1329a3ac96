export const customers = [
  ['minato', 'Minato Foods', 'Food wholesale, Yokohama', 'Shun Endo', 'Spring case order', 'Quote sent', 5_900_000, 6],
  [
    'hokuto',
    'Hokuto Retail',
    'Supermarkets, Sapporo',
    'Kaori Maeda',
    'Private-label tea',
    'Negotiation',
    12_400_000,
    14,
  ],
  ['sakura', 'Sakura Hotels', 'Hotels, Kyoto', 'Elena Rossi', 'Breakfast supply', 'Quote sent', 3_150_000, 21],
  [
    'tsubame',
    'Tsubame Rail Catering',
    'Catering, Fukuoka',
    'Jun Hayashi',
    'Bento ingredients',
    'Qualified',
    8_700_000,
    45,
  ],
  ['kaede', 'Kaede Coffee', 'Cafés, Tokyo', 'Mei Lin', 'Single-origin beans', 'Qualified', 1_980_000, 38],
  ['nagisa', 'Nagisa Marine', 'Ship supply, Kobe', 'Goro Shimizu', 'Annual renewal', 'Won', 6_300_000, -3],
].map(([id, name, trade, contact, deal, stage, amount, closesInDays]) => {
  return { id, name, trade, contact, deal, stage, amount, closesInDays };
});

export const totalOf = (deals) => deals.reduce((sum, { amount }) => sum + amount, 0);
