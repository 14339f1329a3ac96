export const calls = { cannotDial: 'この端末では電話をかけられません。' };
