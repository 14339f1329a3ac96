import { FAILURE_REPORTER } from '@inro/rules/pageScripts.js';
import escapeHtml from 'escape-html';
import { toProblem } from '../platform/http/errors.js';
import { languageOf, markup, renderPage } from '../platform/http/page.js';
import { contributions, perProcess } from '../platform/process.js';

const WORDS = {
  site_not_permitted: {
    en: ['Site not permitted', 'Your company does not permit this address or request.'],
    ja: ['許可されていないサイトです', 'このアドレスまたは操作は会社で許可されていません。'],
  },
  sign_on: {
    en: ['Inro could not sign you in', 'Open this site again from Inro.'],
    ja: ['サインインできませんでした', 'Inroからもう一度このサイトを開いてください。'],
  },
  closed: {
    en: ['Access has ended', 'Return to Inro to see why.'],
    ja: ['現在は利用できません', 'Inroに戻って理由を確認してください。'],
  },
  certificate: {
    en: ['This connection is not safe', 'The site’s certificate could not be verified, so nothing was sent.'],
    ja: ['安全に接続できません', 'サイトの証明書を確認できないため、何も送信していません。'],
  },
  download: {
    en: ['Downloads are blocked', 'Files stay off this phone.'],
    ja: ['ダウンロードはできません', 'ファイルをこの端末に保存することはできません。'],
  },
  unreachable: {
    en: ['This site cannot be reached', 'Try again in a moment.'],
    ja: ['サイトに接続できません', 'しばらくしてからもう一度お試しください。'],
  },
  not_connected: {
    en: ['Connect your account', 'Inro has no password that this site accepts.'],
    ja: ['アカウントを接続してください', 'このサイトで使えるパスワードが登録されていません。'],
  },
};

const REASONS = {
  site_not_permitted: 'site_not_permitted',
  forbidden: 'site_not_permitted',
  invalid_request: 'sign_on',
  unauthorized: 'sign_on',
  connector_unauthorized: 'sign_on',
  connector_not_connected: 'not_connected',
  contract_inactive: 'closed',
  outside_usage_hours: 'closed',
  feature_disabled: 'closed',
};

/** The scripts that an entry point wants first in every page that the browser gets from this server. */
export const addedScripts = perProcess((services) => contributions(services, 'pageScripts'));

const headerEditsOf = perProcess((services) => contributions(services, 'pageHeaderEdits'));

/** Lets an entry point have the last word on a page's headers. */
export const editPageHeaders = (services, headers) =>
  headerEditsOf(services).reduce((edited, edit) => edit(edited), headers);

const PAGE_HEADERS = { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' };

/** The page for a Problem. It also tells the app, which covers it with a screen of its own. */
export function failurePage(services, req, { code, details }) {
  const reason = details.reason in WORDS ? details.reason : (REASONS[code] ?? 'unreachable');
  const language = languageOf(req);
  const [title, hint] = WORDS[reason][language];
  const scripts = addedScripts(services).map((script) => `<script>${script}</script>`);
  const facts = `data-reason="${reason}" data-address="${escapeHtml(details.address ?? '')}"`;
  return renderPage({ language, title, body: markup`<p>${hint}</p>` }).replace(
    '</html>',
    () => `${scripts.join('')}<script ${facts}>${FAILURE_REPORTER}</script></html>`,
  );
}

/** Answers a failed request from the browser: with a page, or as JSON where a script asked for that. */
export function answerFailure(services, req, res, error) {
  if (res.destroyed) return;
  const problem = toProblem(error, services.log);
  if (res.headersSent) res.destroy();
  else if (!req.headers.accept?.startsWith('application/json')) {
    res.writeHead(problem.status, PAGE_HEADERS).end(failurePage(services, req, problem));
  } else {
    res.writeHead(problem.status, { ...PAGE_HEADERS, 'content-type': 'application/json' }).end(JSON.stringify(problem));
  }
}
