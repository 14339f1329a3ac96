export const calls = {
  title: 'Calls',
  cannotDial: 'This device cannot make calls.',
  sharedBy: 'Shared by {{people}} people',
  closeCard: 'Close the caller card',

  permissionNeeded: 'permission needed',
  allowed: 'Allowed',
  allow: 'Allow',
  allowName: 'Allow {{name}}',
  cannotAsk: 'This phone cannot grant that. Calls need Android 10 or later.',
  permissions: {
    screening: { name: 'Caller ID', why: 'Tells Inro when a call comes in' },
    overlay: { name: 'Show over other apps', why: 'Shows who is calling' },
    callLog: { name: 'Phone and call log', why: 'Rejects withheld numbers' },
  },

  blocking: 'Block unknown callers',
  blockingOn: 'On, by company policy',
  blockingOff: 'Off, by company policy',
  pause: 'Pause blocking',
  pauseWhy: 'When you expect a call back',
  pauseHint: 'Every call rings until the time is up. Your administrator can see that you paused.',
  pauseMinutes: 'For {{minutes}} minutes',
  pauseHours: 'For {{hours}} hours',
  pausedUntil: 'Paused until: {{when}}',
  resume: 'Resume blocking now',
};
