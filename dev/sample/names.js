const namesOf = (list) =>
  list.split(/\s+/).map((entry) => {
    const [kanji, kana, latin] = entry.split(':');
    return { kanji, kana, latin };
  });

const familyNames = namesOf(`鈴木:スズキ:Suzuki 髙橋:タカハシ:Takahashi 田中:タナカ:Tanaka 伊藤:イトウ:Ito
  渡邊:ワタナベ:Watanabe 山本:ヤマモト:Yamamoto 加藤:カトウ:Kato 吉田:ヨシダ:Yoshida 山田:ヤマダ:Yamada
  佐々木:ササキ:Sasaki 山口:ヤマグチ:Yamaguchi 松本:マツモト:Matsumoto 井上:イノウエ:Inoue 木村:キムラ:Kimura
  林:ハヤシ:Hayashi 齋藤:サイトウ:Saito 清水:シミズ:Shimizu 山﨑:ヤマザキ:Yamazaki 池田:イケダ:Ikeda
  橋本:ハシモト:Hashimoto 石川:イシカワ:Ishikawa 前田:マエダ:Maeda 藤田:フジタ:Fujita 後藤:ゴトウ:Goto
  岡田:オカダ:Okada 長谷川:ハセガワ:Hasegawa 村上:ムラカミ:Murakami 遠藤:エンドウ:Endo 青木:アオキ:Aoki
  福田:フクダ:Fukuda 西村:ニシムラ:Nishimura`);

const givenNames = namesOf(`翔太:ショウタ:Shota 美咲:ミサキ:Misaki 大輔:ダイスケ:Daisuke 陽子:ヨウコ:Yoko
  拓也:タクヤ:Takuya 愛:アイ:Ai 直樹:ナオキ:Naoki 恵:メグミ:Megumi 誠:マコト:Makoto 七海:ナナミ:Nanami
  蓮:レン:Ren 千尋:チヒロ:Chihiro 和也:カズヤ:Kazuya 沙織:サオリ:Saori 悠斗:ユウト:Yuto 香織:カオリ:Kaori
  亮:リョウ:Ryo 智子:トモコ:Tomoko 淳:ジュン:Jun 遥:ハルカ:Haruka 英二:エイジ:Eiji 文香:フミカ:Fumika
  修:オサム:Osamu`);

/** Both lists have a prime length, so hundreds of numbers in a row give different names. */
export const nameNumbered = (number) => ({
  family: familyNames[number % familyNames.length],
  given: givenNames[number % givenNames.length],
});
