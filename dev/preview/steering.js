/**
 * Runs first in a framed page, and does for it what a phone's web view does from outside: reports its state, asks
 * before it leaves the gateway, and steers new windows into spare frames. See dev/app/device/webView.js.
 */
export function steer(forbidCopying) {
  const { navigation } = window;
  const tell = (kind, detail) => parent.postMessage({ kind, detail }, location.ancestorOrigins[0]);
  const domainOf = ({ host }) => host.slice(host.indexOf('.'));
  const openFrame = window.open.bind(window);
  const spares = [];
  const named = new Map();

  const report = (progress, move) => tell('state', { url: location.href, title: document.title, progress, move });
  const reportNow = (move) => report(document.readyState === 'complete' ? 1 : 0.6, move);
  reportNow('arrive');
  addEventListener('load', () => {
    reportNow();
    new MutationObserver(() => reportNow()).observe(document.head, { subtree: true, childList: true });
  });
  navigation.addEventListener('currententrychange', (event) => reportNow(event.navigationType));

  window.ReactNativeWebView = { postMessage: (text) => tell('message', text) };
  window.close = () => tell('close');

  addEventListener('message', (event) => {
    if (event.source !== parent) return;
    event.stopImmediatePropagation();
    const commands = { spare: (name) => spares.push(name), reload: () => location.reload(), stop, forbidCopying };
    commands[event.data.kind]?.call(window, event.data.detail);
  });

  navigation.addEventListener('navigate', (event) => {
    const url = new URL(event.destination.url);
    if (event.destination.sameDocument || url.protocol === 'about:') return;
    if (event.downloadRequest !== null) {
      event.preventDefault();
      tell('download');
      if (url.host === location.host) fetch(url);
    } else if (domainOf(url) !== domainOf(location)) {
      event.preventDefault();
      tell('request', url.href);
    } else if (event.navigationType === 'push' && !event.formData) {
      // The frame shares its history with the app, so the stand-in keeps the page's own.
      event.preventDefault();
      tell('leave');
      location.replace(url);
    } else if (event.navigationType === 'push') tell('leave');
  });

  function windowFor(target) {
    if (named.get(target)?.closed === false) return { opened: named.get(target), name: target };
    const spare = spares.shift();
    if (!spare) return {};
    const opened = openFrame('', spare);
    if (target !== '_blank') named.set((opened.name = target), opened);
    tell('open', spare);
    return { opened, name: opened.name };
  }

  const isNewWindow = (target) =>
    !['', '_self', '_top', '_parent', window.name].includes(target) &&
    ![...document.querySelectorAll('iframe, frame')].some((frame) => frame.name === target);

  window.open = (address = '', target) => {
    if (target && !isNewWindow(target)) return openFrame(address, target.startsWith('_') ? '_self' : target);
    const { opened = null } = windowFor(target || '_blank');
    if (address) opened?.location.replace(new URL(address, document.baseURI));
    return opened;
  };

  addEventListener('click', (event) => {
    const link = event.target.closest?.('a[href]');
    if (!link || event.defaultPrevented) return;
    if (!/^(https?|blob|data|javascript):/.test(link.href)) tell('request', link.href);
    else if (link.target) window.open(link.href, link.target);
    else return;
    event.preventDefault();
  });

  addEventListener('submit', ({ target: form, defaultPrevented }) => {
    const { target } = form;
    if (defaultPrevented || !isNewWindow(target)) return;
    form.target = windowFor(target).name;
    setTimeout(() => (form.target = target));
  });
}
