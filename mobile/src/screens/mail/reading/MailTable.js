import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../theme/index.js';

const LETTER_WIDTH = 9;
const CELL_PADDING = 8;
const NARROWEST = 64;
const WIDEST = 200;

function columnWidths(columns, rows) {
  const widths = Array(columns).fill(NARROWEST);
  for (const { column, span, length } of rows.flat()) {
    const wanted = Math.min(WIDEST, length * LETTER_WIDTH + 2 * CELL_PADDING);
    if (span === 1) widths[column] = Math.max(widths[column], wanted);
  }
  return widths;
}

/** A table of data keeps its columns, and scrolls sideways where the screen is too narrow for them. */
export function MailTable({ columns, rows, renderBlock }) {
  const styles = useStyles();
  const widths = columnWidths(columns, rows);
  const widthOf = (from, to) => widths.slice(from, to).reduce((sum, width) => sum + width, 0);

  function renderCell({ column, span, blocks }, position, cells) {
    const previous = cells[position - 1] ?? { column: 0, span: 0 };
    const place = {
      marginLeft: widthOf(previous.column + previous.span, column),
      width: widthOf(column, column + span),
    };
    return (
      <View key={column} role="cell" style={[styles.cell, place]}>
        {blocks.map(renderBlock)}
      </View>
    );
  }

  return (
    <ScrollView horizontal tabIndex={0} persistentScrollbar>
      <View role="table" style={styles.table}>
        {rows.map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row > 0 && styles.ruled]}>
            {cells.map(renderCell)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  table: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.small },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.softBorder },
  cell: { gap: 4, paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
}));
