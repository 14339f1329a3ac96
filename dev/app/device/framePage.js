import { claimFrame, createFrame, keepSpares, listenTo, postTicket } from './frames.js';

/** Plays one web view with a frame inside `holder`, talking to dev/preview/steering.js. `props()` are the latest. */
export function createFramePage(holder, props) {
  const claimed = claimFrame(props().source.windowKey);
  const frame = claimed ?? createFrame();
  // Unlike append, this keeps the frame's page alive.
  if (claimed) holder.moveBefore(frame, null);
  else holder.append(frame);

  let visited = [];
  let position = -1;
  let isLeaving = false;
  let last = { url: 'about:blank' };
  let spares;

  const send = (kind, detail) => frame.contentWindow?.postMessage({ kind, detail }, '*');

  function report(state) {
    last = { ...last, ...state };
    props().onState({ ...last, canGoBack: position > 0, canGoForward: position < visited.length - 1 });
  }

  function leave() {
    isLeaving = true;
    report({ progress: 0.3 });
  }

  function travel(steps) {
    position += steps;
    isLeaving = false;
    frame.contentWindow.location.replace(visited[position]);
  }

  function arrive(origin) {
    spares?.discard();
    delete frame.dataset.ready;
    spares = keepSpares(origin, (name) => {
      send('spare', name);
      frame.dataset.ready = '';
    });
  }

  const handlers = {
    state({ move, ...state }, origin) {
      if (state.url.endsWith('/.inro/spare')) return report({ title: state.title, progress: 1 });
      if (move === 'arrive') arrive(origin);
      if (move) {
        if (position < 0 || move === 'push' || isLeaving) visited = visited.slice(0, (position += 1));
        visited[position] = state.url;
        isLeaving = false;
      }
      report(state);
    },
    request(url) {
      if (!props().onRequest({ url })) return;
      frame.contentWindow.location.replace(url);
      handlers.state({ url, title: '', progress: 1, move: 'push' });
    },
    open(name) {
      spares.markOpened(name);
      props().onOpenWindow(name);
    },
    leave,
    close: () => props().onCloseWindow(),
    download: () => props().onDownload(),
    message: (text) => props().onMessage(text),
  };
  listenTo(frame, ({ kind, detail }, origin) => handlers[kind]?.(detail, origin));
  // Sites that load directly carry no steering script, so this is all that is heard of them.
  frame.addEventListener('load', () => report({ progress: 1 }));

  return {
    signOn(source) {
      leave();
      postTicket(frame, source);
    },
    goBack: () => travel(-1),
    goForward: () => travel(1),
    reload: () => send('reload'),
    stopLoading() {
      send('stop');
      report({ progress: 1 });
    },
    forbidCopying: () => send('forbidCopying'),
    destroy() {
      spares?.discard();
      frame.remove();
    },
  };
}
