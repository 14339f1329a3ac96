import { CLIPBOARD_GUARD, SHARE_GUARD } from '@inro/rules/pageScripts.js';
import { act, render, screen } from '@testing-library/react-native';
import { judgeNavigation, realAddressOf } from '../../mobile/src/browser/navigation.js';
import { composeFieldsOf } from '../../mobile/src/browser/links.js';
import { createTabs } from '../../mobile/src/browser/tabs.js';
import { ConfinedWebView } from '../../mobile/src/device/ConfinedWebView.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const TICKET = { url: 'https://a1.web.example/.inro/sign-on', ticket: 'secret', expiresAt: '2031-03-03T09:00:30Z' };
const nativeProps = () => screen.UNSAFE_getByType('WebView').props;

describe('the Android web view', () => {
  it('posts its ticket, never hands an address to another app, and follows the clipboard policy', () => {
    render(<ConfinedWebView source={TICKET} canCopy />);
    expect(nativeProps()).toMatchObject({
      source: { method: 'POST', body: 'ticket=secret' },
      originWhitelist: ['*'],
      incognito: false,
    });
    expect(nativeProps().source.uri).not.toContain('secret');
    expect(nativeProps().injectedJavaScriptBeforeContentLoaded).not.toContain(CLIPBOARD_GUARD);
    expect(nativeProps().injectedJavaScriptBeforeContentLoaded).toContain(SHARE_GUARD);

    screen.rerender(<ConfinedWebView source={TICKET} canCopy={false} />);
    expect(nativeProps().menuItems).toEqual([]);
    expect(nativeProps().suppressMenuItems).toEqual(expect.arrayContaining(['share', 'cut', 'copy', 'paste']));
    expect(nativeProps().injectedJavaScriptBeforeContentLoaded).toContain(CLIPBOARD_GUARD);
  });

  it('tells windows, closing, downloads and failures apart', () => {
    const heard = [];
    const names = ['onOpenWindow', 'onCloseWindow', 'onDownload', 'onUpload'];
    const events = Object.fromEntries(names.map((name) => [name, () => heard.push(name)]));
    const onFailure = ({ reason }) => heard.push(reason);
    render(
      <ConfinedWebView
        source={{ windowKey: 'inro-view:window/1' }}
        {...events}
        onState={() => {}}
        onFailure={onFailure}
      />,
    );
    expect(nativeProps().source).toEqual({ uri: 'inro-view:window/1' });

    for (const news of ['window/2', 'close', 'download', 'upload']) {
      nativeProps().onOpenWindow({ nativeEvent: { targetUrl: `inro-view:${news}` } });
    }
    for (const description of ['SSL error: Hostname mismatch', 'net::ERR_NAME_NOT_RESOLVED']) {
      nativeProps().onError({ preventDefault() {}, nativeEvent: { description } });
    }
    act(() => nativeProps().onRenderProcessGone({ nativeEvent: {} }));
    expect(heard).toEqual([...names, 'certificate', 'unreachable', 'crashed']);
    expect(screen.toJSON()).toBeNull();
  });
});

describe('a navigation', () => {
  const app = (id, signOn) => ({
    id,
    type: 'webapp',
    enabled: true,
    baseUrl: `https://${id}.example/`,
    options: { signOn },
  });
  const policy = {
    browserAllowlist: ['crm.example', 'cloud.example', 'news.example'],
    connectors: [app('crm', 'jwt'), app('cloud', 'oidc')],
  };
  const realOrigins = {
    'https://a1.web.example': 'https://crm.example',
    'https://b2.web.example': 'https://removed.example',
  };
  const sites = { serverOrigin: 'https://inro.example', realOrigins };

  it.each([
    ['https://a1.web.example/deals', 'allow'],
    ['https://a1.web.example/.inro/sign-on?1', 'allow'],
    ['https://inro.example/tenants/A/oidc/auth', 'allow'],
    ['https://news.example/', 'allow'],
    ['about:blank', 'allow'],
    ['https://crm.example/deals', 'signOn https://crm.example/deals'],
    ['https://cloud.example/', 'signOn https://cloud.example/'],
    ['http://news.example/', 'signOn https://news.example/'],
    ['https://b2.web.example/', 'refuse https://removed.example/'],
    ['https://c3.web.example/', 'refuse https://c3.web.example/'],
    ['https://inro.example/chat/abc', 'link inro://chat/abc'],
    ['intent://scan#Intent;end', 'link intent://scan#Intent;end'],
    ['file:///sdcard/a', 'link file:///sdcard/a'],
  ])('to %s: %s', (url, expected) => {
    expect(Object.values(judgeNavigation({ policy, sites }, url)).join(' ')).toBe(expected);
  });

  it('shows the real address, not the gateway’s', () => {
    expect(realAddressOf(sites, 'https://a1.web.example/deals?id=7#top')).toBe('https://crm.example/deals?id=7#top');
  });

  it('to mailto: fills a new mail', () => {
    const fields = composeFieldsOf('mailto:a+b@x.example?Subject=Q%26A%20list&to=c@x.example&attach=/a');
    expect(fields).toEqual({ to: 'a+b@x.example,c@x.example', subject: 'Q&A list' });
  });
});

it('opens no eleventh tab', () => {
  const { open, openPopUp } = createTabs().getState();
  expect(Array.from({ length: 10 }, () => open('https://news.example/'))).toEqual(Array(10).fill(null));
  expect([open('https://news.example/'), openPopUp(1, {})]).toEqual(['tooManyTabs', 'tooManyTabs']);
});
