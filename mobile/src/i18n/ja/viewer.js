const notInstalled = (program) => ({
  title: `サーバーに${program}がありません`,
  hint: 'このファイルを開くために必要です。管理者にお問い合わせください。',
});

export const viewer = {
  title: 'ビューアー',
  queued: 'サーバーの順番を待っています',
  converting: 'ファイルを開いています',
  onServer: '端末ではなくサーバーで開きます。',
  sendToChat: 'チャットに送る',
  page: '{{page}}ページ',
  counter: '{{page}} / {{pageCount}} ページ。ページを移動',
  morePages: '残りのページを準備中',
  previous: '前のページ',
  next: '次のページ',
  zoomIn: '拡大',
  zoomOut: '縮小',
  goToPage: 'ページを移動',
  pageNumber: 'ページ（1〜{{pageCount}}）',
  noSuchPage: '1から{{pageCount}}までの数を入力してください。',
  go: '移動',
  firstPage: '最初のページ',
  lastPage: '最後のページ',
  needsPassword: 'パスワードが必要です',
  password: 'パスワード',
  enterPassword: 'パスワードを入力',
  open: '開く',
  triesLeft_one: '残り1回です。',
  triesLeft_other: '残り{{count}}回です。',
  wrongPassword_one: 'パスワードが違います。残り1回です。',
  wrongPassword_other: 'パスワードが違います。残り{{count}}回です。',
  emptyArchive: 'この圧縮ファイルは空です',
  emptyArchiveHint: '作成者に再送を依頼してください。',
  didNotOpen: '開けませんでした',
  failures: {
    file_too_large: {
      title: 'ファイルが大きすぎて表示できません',
      hint: '上限は{{size}}です。パソコンで開いてください。',
    },
    too_many_pages: {
      title: 'ページが多すぎます',
      hint: '上限は{{conversionPages, number}}ページです。パソコンで開いてください。',
    },
    too_many_entries: {
      title: '中のファイルが多すぎます',
      hint: '上限は{{archiveEntries, number}}件です。パソコンで開いてください。',
    },
    too_deep: {
      title: '圧縮が何重にも重なっています',
      hint: '開けるのは{{archiveDepth}}階層までです。パソコンで開いてください。',
    },
    damaged: {
      title: 'ファイルが壊れています',
      hint: '内容が不完全か、拡張子と一致しません。再送を依頼してください。',
    },
    unsupported: {
      title: 'この形式には対応していません',
      hint: 'Office、OpenDocument、PDF、テキスト、CSV、画像、Zip、7-Zipを表示できます。',
    },
    rights_managed: {
      title: '権限管理で保護されています',
      hint: 'パスワードでは開けません。権限管理サービスにサインインしたアプリを使ってください。',
    },
    encrypted_ppt: {
      title: '暗号化された.pptは開けません',
      hint: '.pptx形式での保存を依頼してください。パスワード付きのままで構いません。',
    },
    other_password: {
      title: 'このファイルはパスワードが異なります',
      hint: '圧縮ファイルのパスワードでは開けません。パソコンで開いてください。',
    },
    too_many_attempts: {
      title: '開けませんでした',
      hint: 'パスワードを3回間違えました。{{coolDown}}分後にもう一度お試しください。',
    },
    timed_out: { title: '時間内に開けませんでした', hint: 'もう一度試すか、パソコンで開いてください。' },
    crashed: { title: '変換できませんでした', hint: 'ファイルが壊れているか、複雑すぎる可能性があります。' },
    no_bubblewrap: notInstalled('bubblewrap'),
    no_libreoffice: notInstalled('LibreOffice'),
    no_7zip: notInstalled('7-Zip'),
  },
};
