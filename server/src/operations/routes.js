import { Problem } from '../platform/problem.js';

export const routes = [
  {
    method: 'GET',
    path: '/health',
    access: 'public',
    handle({ services }) {
      if (!services.bus.isListening()) throw new Problem('unavailable');
      return { status: 'ok' };
    },
  },
];
