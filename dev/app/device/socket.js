export const socketStandIns = () => ({ openSocket: (url) => new WebSocket(url) });
