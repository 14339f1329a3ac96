import { APP_SCHEME, linkKinds } from '@inro/rules/links.js';
import { languageOf, markup, renderPage } from '../platform/http/page.js';

const WORDS = {
  en: {
    title: 'Open this link in Inro',
    hint: 'It leads to work that only the Inro app can show. If you do not have the app, ask your administrator.',
    open: 'Open Inro',
  },
  ja: {
    title: 'このリンクはInroで開いてください',
    hint: 'この内容はInroアプリでのみ表示できます。アプリをお持ちでない場合は、管理者にお問い合わせください。',
    open: 'Inroを開く',
  },
};

// The same for every id, so that it tells nobody what exists.
function linkPage(language, appUrl) {
  const { title, hint, open } = WORDS[language];
  return renderPage({ language, title, body: markup`<p>${hint}</p><a class="button" href="${appUrl}">${open}</a>` });
}

const publicRoute = (path, handle) => ({ method: 'GET', path, access: 'public', handle });

export const routes = [
  publicRoute('/.well-known/assetlinks.json', ({ services: { settings } }) => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.androidPackage,
        sha256_cert_fingerprints: settings.androidCertFingerprints,
      },
    },
  ]),
  publicRoute('/.well-known/apple-app-site-association', ({ services: { settings } }) => {
    const components = linkKinds.map((kind) => ({ '/': `/${kind}/*` }));
    return { applinks: { details: settings.appleAppId ? [{ appIDs: [settings.appleAppId], components }] : [] } };
  }),
  ...linkKinds.map((kind) =>
    publicRoute(`/${kind}/:id`, ({ params, req, res }) => {
      res.send(linkPage(languageOf(req), `${APP_SCHEME}${kind}/${encodeURIComponent(params.id)}`));
    }),
  ),
];
