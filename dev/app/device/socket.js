/** A socket that never opens, as on a phone without a network. */
function deadSocket() {
  const socket = { close() {} };
  setTimeout(() => socket.onclose?.());
  return socket;
}

/** The browser's WebSocket, cut whenever the pretend phone goes offline. */
export function socketStandIns(phone) {
  function openSocket(url) {
    if (phone.getState().online === false) return deadSocket();
    const socket = new WebSocket(url);
    const unsubscribe = phone.subscribe(({ online }) => online === false && socket.close());
    socket.addEventListener('close', unsubscribe);
    return socket;
  }
  return { openSocket };
}
