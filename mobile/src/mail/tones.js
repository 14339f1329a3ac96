import { processColor } from 'react-native';

const LEAST_SATURATION = 70;

/** The theme's nearest tone to a colour from outside, which keeps its meaning and reads in both themes. */
export function toneOf(color) {
  const argb = processColor(color?.toLowerCase()) ?? 0;
  const [red, green, blue] = [16, 8, 0].map((shift) => (argb >> shift) & 0xff);
  const strongest = Math.max(red, green, blue);
  if (strongest - Math.min(red, green, blue) < LEAST_SATURATION) return undefined;
  if (strongest === blue) return 'accent';
  if (strongest !== red) return 'success';
  return green - blue > (red - blue) / 4 ? 'warning' : 'error';
}
