import { DAY, limits, MINUTE } from '@inro/rules/limits.js';

const minutes = limits.signInCodes.validMs / MINUTE;
const days = limits.signInCodes.invitationValidMs / DAY;

/** What goes out by mail or SMS, by language and then by occasion. */
export const codeMessages = {
  en: {
    invitation: ({ tenant, email, code }) => ({
      subject: `${tenant.name} invites you to Inro`,
      text: `${code} is your Inro code, good for ${days} days.\nOpen the Inro app, enter the company code ${tenant.code}, and choose "First time, or forgot your password?". Your account is ${email}.`,
    }),
    ssoInvitation: ({ tenant, email }) => ({
      subject: `${tenant.name} invites you to Inro`,
      text: `Open the Inro app, enter the company code ${tenant.code}, and choose "Continue with single sign-on". Your account is ${email}.`,
    }),
    reset: ({ code }) => ({
      subject: 'Set your Inro password',
      text: `${code} is your code to set a new Inro password, good for ${minutes} minutes.\nTell it to nobody. If you did not ask for it, ignore this message.`,
    }),
    secondStep: ({ code }) => ({
      subject: 'Your Inro sign-in code',
      text: `${code} is your Inro sign-in code, good for ${minutes} minutes.\nTell it to nobody. If you are not signing in now, tell your administrator.`,
    }),
  },
  ja: {
    invitation: ({ tenant, email, code }) => ({
      subject: `${tenant.name}からInroへの招待`,
      text: `Inroの確認コード: ${code}（${days}日間有効）\nInroアプリで会社コード ${tenant.code} を入力し、「初めての方・パスワード再設定」を選んでください。アカウントは ${email} です。`,
    }),
    ssoInvitation: ({ tenant, email }) => ({
      subject: `${tenant.name}からInroへの招待`,
      text: `Inroアプリで会社コード ${tenant.code} を入力し、「シングルサインオン」を選んでください。アカウントは ${email} です。`,
    }),
    reset: ({ code }) => ({
      subject: 'Inroのパスワード設定',
      text: `Inroのパスワード設定用コード: ${code}（${minutes}分間有効）\n誰にも教えないでください。心当たりがない場合は、このメッセージを無視してください。`,
    }),
    secondStep: ({ code }) => ({
      subject: 'Inroのサインインコード',
      text: `Inroのサインインコード: ${code}（${minutes}分間有効）\n誰にも教えないでください。心当たりがない場合は、管理者に連絡してください。`,
    }),
  },
};
