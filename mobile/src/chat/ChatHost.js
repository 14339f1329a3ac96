import { useEffect } from 'react';
import { useOnline, useWorkspace } from '../session/context.js';
import { createConnection } from './client/connection.js';

export function ChatHost() {
  const { device, session } = useWorkspace();
  const online = useOnline();
  useEffect(() => {
    const connection = createConnection({
      openSocket: () =>
        device.openSocket(`${device.serverUrl.replace(/^http/, 'ws')}/chat?token=${session.store.getState().token}`),
      timers: globalThis,
      random: Math.random,
      onEvent(event) {
        if (event.type === 'policy' || event.type === 'ready') session.recheck();
        if (event.type === 'error') session.onRefusal(event.code);
      },
      onDown: (wasReady) => wasReady || session.recheck(),
    });
    connection.start();
    return connection.stop;
  }, [device, session, online]);
  return null;
}
