export const calls = { cannotDial: 'This device cannot make calls.' };
