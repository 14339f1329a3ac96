/**
 * A pop-up plays the system's auth browser. The server's pages cut a pop-up off from its opener, after which it
 * looks closed. So the return page reports over a channel, and leaving counts only once the app is used again.
 */
function open(url) {
  const popUp = window.open(url, '_blank', 'width=420,height=680');
  const channel = new BroadcastChannel('auth-return');
  const listening = new AbortController();
  return new Promise((resolve) => {
    channel.onmessage = ({ data }) => resolve(data);
    for (const event of ['focus', 'pointerdown']) {
      window.addEventListener(event, () => popUp?.closed !== false && resolve(null), { signal: listening.signal });
    }
  }).finally(() => {
    listening.abort();
    channel.postMessage(null);
    channel.close();
  });
}

export const authBrowserStandIns = () => ({
  authBrowser: { returnUrl: `${window.location.origin}/auth-return`, open },
});
