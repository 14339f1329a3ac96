// Scripts that run inside web pages, put there by the gateway or the web view. They are text because Hermes keeps
// no source of a function, and they avoid the two characters that XHTML would read as markup.

/** Stops copying, cutting, pasting and dragging, by hand or by script. */
export const CLIPBOARD_GUARD = `(() => {
  for (const type of ['copy', 'cut', 'paste', 'dragstart', 'drop']) {
    addEventListener(type, (event) => { event.preventDefault(); event.stopImmediatePropagation(); }, true);
  }
  const refuse = () => Promise.reject(new DOMException('Blocked by company policy', 'NotAllowedError'));
  for (const name of window.Clipboard ? ['read', 'readText', 'write', 'writeText'] : []) {
    Reflect.defineProperty(Clipboard.prototype, name, { value: refuse, writable: false, configurable: false });
  }
})();`;

/** iOS lets a page open the share sheet. */
export const SHARE_GUARD = `delete Navigator.prototype.share; delete Navigator.prototype.canShare;`;

/** Tells the app of a form, frame or file picker that was stopped, which the web view itself does not. */
export const REFUSAL_REPORTER = `(() => {
  const tell = (type, url) => window.ReactNativeWebView?.postMessage(JSON.stringify({ type, url }));
  addEventListener('securitypolicyviolation', (event) => {
    const type = { 'form-action': 'formRefused', 'frame-src': 'frameRefused' }[event.effectiveDirective];
    if (type) tell(type, event.blockedURI);
  }, true);
  addEventListener('click', (event) => {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    tell('upload', location.href);
  }, true);
})();`;

/** Tells the app that this page is the server's refusal, with `reason` and `address` in the script's data. */
export const FAILURE_REPORTER = `window.ReactNativeWebView?.postMessage(
  JSON.stringify({ type: 'failure', url: location.href, ...document.currentScript.dataset }));`;
