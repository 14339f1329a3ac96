const WAYS_IN_AND_OUT = ['copy', 'cut', 'paste', 'contextmenu', 'dragstart', 'drop'];

/** The phone's clipboard is `clipboard` in its state. The computer's follows it where the browser lets it. */
export function clipboardStandIn(phone) {
  phone.declare({ clipboard: '' });
  let blocked = false;

  function intercept(event) {
    if (blocked) event.preventDefault();
    else if (event.type === 'copy' || event.type === 'cut') phone.setState({ clipboard: String(getSelection()) });
  }
  WAYS_IN_AND_OUT.forEach((type) => document.addEventListener(type, intercept, true));

  async function write(text) {
    phone.setState({ clipboard: text });
    await navigator.clipboard.writeText(text).catch(() => {});
  }

  return {
    write,
    clear: async () => phone.getState().clipboard && write(''),
    onCopy: (listener) =>
      phone.subscribe(({ clipboard }, before) => clipboard && clipboard !== before.clipboard && listener()),
    blockShortcuts: (value) => void (blocked = value),
    confine() {},
  };
}
