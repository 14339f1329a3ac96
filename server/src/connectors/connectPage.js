import { languageOf, markup, renderPage } from '../platform/http/page.js';

const WORDS = {
  en: {
    title: 'Connect your account',
    purpose: (system, person) =>
      `Inro will sign in to ${system} for ${person}. The account is never kept on your phone.`,
    username: 'User name',
    password: 'Password',
    connect: 'Connect',
    consent: (issuer) => `Continue to ${issuer}`,
    faults: {
      wrongPassword: 'That user name or password was not accepted.',
      noConsent: 'Access was not granted. Try again, and choose your work account.',
      invalid_request: 'Enter a user name and a password.',
      rate_limited: 'Too many wrong passwords. Try again in 15 minutes.',
      connector_unavailable: 'The company system did not answer. Try again.',
      connector_refused: 'The company system refused Inro. Ask your administrator.',
      address_not_allowed: 'Inro may not reach this company system. Ask your administrator.',
    },
    expired: 'This link no longer works. Close this page and start again in Inro.',
  },
  ja: {
    title: 'アカウントを接続',
    purpose: (system, person) => `${person} さんが Inro で使う ${system} のアカウントです。端末には保存されません。`,
    username: 'ユーザー名',
    password: 'パスワード',
    connect: '接続',
    consent: (issuer) => `${issuer} に進む`,
    faults: {
      wrongPassword: 'ユーザー名またはパスワードが違います。',
      noConsent: 'アクセスが許可されませんでした。仕事用のアカウントでもう一度お試しください。',
      invalid_request: 'ユーザー名とパスワードを入力してください。',
      rate_limited: 'パスワードの誤りが続きました。15分後にもう一度お試しください。',
      connector_unavailable: '社内システムから応答がありません。もう一度お試しください。',
      connector_refused: '社内システムに接続を拒否されました。管理者にお問い合わせください。',
      address_not_allowed: 'この社内システムには接続できません。管理者にお問い合わせください。',
    },
    expired: 'このリンクは使えなくなりました。このページを閉じて、Inro からやり直してください。',
  },
};

const passwordForm = (words, username, alert) => markup`<form method="post">
  <label>${words.username}
    <input name="username" value="${username}" autocomplete="username" autocapitalize="none" required></label>
  <label>${words.password} <input name="password" type="password" autocomplete="current-password" required></label>
  ${alert}
  <button>${words.connect}</button>
</form>`;

function contentOf(words, { link: { actor, connector }, consentUrl, username = actor.user.email, fault }) {
  const { hostname } = new URL(connector.baseUrl);
  const system = connector.name ? `${connector.name} (${hostname})` : hostname;
  const alert = fault && markup`<p role="alert">${words.faults[fault] ?? words.expired}</p>`;
  const consent =
    consentUrl && markup`<a class="button" href="${consentUrl}">${words.consent(new URL(consentUrl).hostname)}</a>`;
  return markup`<p>${words.purpose(system, actor.user.displayName)}</p>
    ${connector.oauth ? [alert, consent] : passwordForm(words, username, alert)}`;
}

/** Answers with the page for `view`: `{link, consentUrl?, username?, fault?}`, or nothing once the link is dead. */
export function sendConnectPage(req, res, view) {
  const language = languageOf(req);
  const words = WORDS[language];
  const body = view ? contentOf(words, view) : markup`<p role="alert">${words.expired}</p>`;
  if (!view) res.status(404);
  else if (view.fault) res.status(422);
  res.send(renderPage({ language, title: words.title, body }));
}
