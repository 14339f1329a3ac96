export const home = {
  greeting: {
    morning: 'おはよう、{{name}}さん',
    afternoon: 'こんにちは、{{name}}さん',
    evening: 'こんばんは、{{name}}さん',
  },
  search: {
    placeholder: '名前、電話番号、キーワード',
    title: 'まとめて検索',
    hint: '同僚、チャット、受信トレイ、連絡先を一度に検索します。',
    noMatchesHint: '表記を確かめるか、言葉を減らしてみてください。',
    sections: { people: '社員', chats: 'チャット', messages: 'メッセージ', mail: 'メール', contacts: '連絡先' },
    all: {
      people: '社員をすべて表示',
      chats: 'チャットをすべて表示',
      messages: 'メッセージをすべて表示',
      mail: 'メールをすべて表示',
      contacts: '連絡先をすべて表示',
    },
  },
};
