// Variant forms of kanji in names, which Unicode normalisation keeps apart.
const COMMON_KANJI = Object.fromEntries(
  '髙高 﨑崎 嵜崎 𠮷吉 濵浜 濱浜 邊辺 邉辺 齋斎 齊斉 澤沢 廣広 國国 櫻桜 德徳 惠恵 眞真 嶋島 嶌島 栁柳 桒桑 冨富 瀨瀬 瀧滝 龍竜 黑黒 關関 藏蔵 壽寿 實実 榮栄 淺浅 條条 與与 舘館'
    .split(' ')
    .map((pair) => [...pair]),
);
const VARIANT_KANJI = new RegExp(Object.keys(COMMON_KANJI).join('|'), 'g');

// Latin letters whose mark is part of the letter, so decomposing leaves it on.
const PLAIN_LATIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
// Accents, spaces, and the invisible selectors that pick one shape of a kanji.
const IGNORED = /[\u0300-\u036f]|[\s\u200b]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Text as search compares it: width, case, kana, accents, variant kanji and spacing make no difference. */
export function foldForSearch(value) {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LATIN[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/ゖ/g, 'け')
    .replace(VARIANT_KANJI, (kanji) => COMMON_KANJI[kanji]);
}

/** The folded words of a query. A match holds all of them. */
export const searchTerms = (query) => query.split(/\s+/).map(foldForSearch).filter(Boolean);
