const SPARES_PER_PAGE = 2;
const UNCLAIMED_MS = 5000;

const parking = Object.assign(document.createElement('div'), { hidden: true });
const opened = new Map();

// The router steps back through the window's history as it leaves a screen, which would rewind the frames too.
const traverse = history.go.bind(history);
history.go = (steps) => window.frames.length === 0 && traverse(steps);

export function createFrame() {
  const frame = Object.assign(document.createElement('iframe'), { name: crypto.randomUUID(), title: 'Web page' });
  frame.style.cssText = 'width: 100%; height: 100%; border: 0; background: white';
  frame.allow = 'clipboard-read *; clipboard-write *';
  return frame;
}

export function postTicket(frame, { url, ticket }) {
  const form = Object.assign(document.createElement('form'), { method: 'post', action: url, hidden: true });
  form.append(Object.assign(document.createElement('input'), { name: 'ticket', defaultValue: ticket }));
  // From a page of its own, because a page may rename its window, and the app's history must not grow.
  const page = new Blob([form.outerHTML, '<script>document.forms[0].submit()</script>'], { type: 'text/html' });
  frame.contentWindow.location.replace(URL.createObjectURL(page));
}

/**
 * Blank frames of one page's origin. `window.open('', name)` gives such a frame a real opener, and a child tab then
 * claims it. `offer(name)` is called as each becomes ready.
 */
export function keepSpares(origin, offer) {
  const spares = new Map();
  function add() {
    const frame = Object.assign(createFrame(), { src: `${origin}/.inro/spare` });
    frame.addEventListener('load', () => offer(frame.name), { once: true });
    spares.set(frame.name, frame);
    if (!parking.isConnected) document.body.append(parking);
    parking.append(frame);
  }
  Array.from({ length: SPARES_PER_PAGE }, add);
  return {
    markOpened(name) {
      opened.set(name, spares.get(name));
      spares.delete(name);
      setTimeout(() => claimFrame(name)?.remove(), UNCLAIMED_MS);
      add();
    },
    discard: () => spares.forEach((frame) => frame.remove()),
  };
}

export function claimFrame(name) {
  const frame = opened.get(name);
  opened.delete(name);
  return frame;
}

const listeners = new WeakMap();
const unheard = new WeakMap();

window.addEventListener('message', ({ source, data, origin }) => {
  if (!source || !data?.kind) return;
  if (listeners.has(source)) listeners.get(source)(data, origin);
  else unheard.set(source, [...(unheard.get(source) ?? []), [data, origin]]);
});

/** Hands over a frame's messages, starting with those that it sent before its tab existed. */
export function listenTo({ contentWindow }, listener) {
  listeners.set(contentWindow, listener);
  unheard.get(contentWindow)?.forEach((message) => listener(...message));
}
