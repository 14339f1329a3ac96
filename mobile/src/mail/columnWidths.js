export const CELL_PADDING = 8;

const LETTER_WIDTH = 8;
const NARROWEST = 44;
const WRAPPING_WIDTHS = [320, 280, 240, 200, 180, 160, 140, 120, 105, 90];
const WRAPPING_WHEN_SCROLLED = 160;

// Japanese letters are twice as wide.
const widthOf = (words) => words.replace(/[\u2e80-\uff60]/g, '..').length * LETTER_WIDTH + 2 * CELL_PADDING + 4;

export const sum = (widths) => widths.reduce((total, width) => total + width, 0);

/** Long cells wrap as much as it takes to fit the `available` width, if that can be done. An empty column has none. */
export function columnWidths(rows, available) {
  const cells = rows.flat();
  const wanted = Array(cells.reduce((most, { column, span }) => Math.max(most, column + span), 0)).fill(0);
  for (const { column, span, words } of cells.sort((a, b) => a.span - b.span)) {
    const needed = Math.max(NARROWEST, span === 1 ? widthOf(words) : Math.min(widthOf(words), WRAPPING_WHEN_SCROLLED));
    wanted[column] += Math.max(0, needed - sum(wanted.slice(column, column + span)));
  }
  const wrappedAt = (widest) => wanted.map((width) => Math.min(width, widest));
  return WRAPPING_WIDTHS.map(wrappedAt).find((widths) => sum(widths) <= available) ?? wrappedAt(WRAPPING_WHEN_SCROLLED);
}
