export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const HOUR_HEIGHT = 64;
export const HOUR_LABEL_WIDTH = 50;

/** Text in the grid has a fixed place, so it grows only this far. The agenda grows freely. */
export const GRID_TEXT_SCALE = 1.3;

export const heightOf = (minutes) => (minutes * HOUR_HEIGHT) / 60;

export const share = (part, whole) => `${(100 * part) / whole}%`;
