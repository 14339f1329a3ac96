export const socketAdapters = () => ({ openSocket: (url) => new WebSocket(url) });
