export const products = [
  ['Yuzu ponzu 360 ml', 'ゆずぽん酢', 1240],
  ['White miso 500 g', '白みそ', 980],
  ['Roasted sesame oil', '焙煎ごま油', 1560],
  ['Dashi stock sachets', 'だしパック', 1180],
  ['Sencha first flush', '煎茶 一番摘み', 2400],
  ['Sakura rice crackers', '桜せんべい', 760],
  ['Dried shiitake 80 g', '干し椎茸', 1320],
  ['Plum vinegar 200 ml', '梅酢', 690],
];

const SENTENCES = [
  'Orders from supermarkets in eastern Japan rose for the third quarter running.',
  'Minato Foods has asked for a lower unit price above five hundred cases.',
  'The Kawasaki warehouse can hold two more bays of chilled goods from next month.',
  'Freight from Kyushu now takes a day longer, so lead times are quoted as six days.',
  'Each account manager confirms stock with Logistics before a quotation goes out.',
  'Samples of the spring range were well received at the Osaka trade fair.',
  'Payment falls due at the end of the month after delivery.',
  'Discounts beyond eight per cent need the approval of a section chief.',
  'Returns stayed below one case in a thousand, most of them for damaged cartons.',
  'A second supplier of yuzu lowers the risk of a poor harvest.',
  'We expect exports to make up a fifth of sales within two years.',
];

export const sentence = (index) => SENTENCES[index % SENTENCES.length];

export const paragraph = (index) => Array.from({ length: 5 }, (_, step) => sentence(index * 3 + step * 2)).join(' ');

const TOPICS = ['Summary', 'Demand', 'Pricing', 'Supply and delivery', 'Risks', 'Next steps'];

export const topic = (index) => TOPICS[index % TOPICS.length];

export const range = (length) => Array.from({ length }, (_, index) => index);
