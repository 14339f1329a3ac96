export const calls = {
  title: '着信',
  cannotDial: 'この端末では電話をかけられません。',
  sharedBy: '{{people}}人の共用番号',
  closeCard: '発信者の表示を閉じる',

  permissionNeeded: '許可が必要です',
  allowed: '許可済み',
  allow: '許可',
  allowName: '{{name}}を許可',
  cannotAsk: 'この端末では許可できません。着信機能にはAndroid 10以降が必要です。',
  permissions: {
    screening: { name: '発信者の識別', why: '着信をInroに通知' },
    overlay: { name: '重ねて表示', why: '発信者を画面に表示' },
    callLog: { name: '電話と通話履歴', why: '非通知の着信を拒否' },
  },

  blocking: '未登録の番号を拒否',
  blockingOn: '会社の設定でオンです',
  blockingOff: '会社の設定でオフです',
  pause: '着信拒否を一時停止',
  pauseWhy: '折り返しの電話を待つときに',
  pauseHint: '停止中はすべての電話が着信します。一時停止したことは管理者が確認できます。',
  pauseMinutes: '{{minutes}}分間',
  pauseHours: '{{hours}}時間',
  pausedUntil: '{{when}}まで一時停止中',
  resume: '着信拒否を今すぐ再開',
};
