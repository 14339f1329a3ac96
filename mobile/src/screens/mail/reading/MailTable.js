import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CELL_PADDING, columnWidths, sum } from '../../../mail/columnWidths.js';
import { makeStyles } from '../../../theme/index.js';

const BORDER = 1;

/** A table of data keeps its columns, and scrolls sideways where the screen is too narrow for them. */
export function MailTable({ rows, renderBlock }) {
  const styles = useStyles();
  const [available, setAvailable] = useState(0);
  const widths = columnWidths(rows, available - 2 * BORDER);
  const widthOf = (from, to) => sum(widths.slice(from, to));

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
    <ScrollView
      horizontal
      tabIndex={0}
      persistentScrollbar
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width)}
    >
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
  table: { borderWidth: BORDER, borderColor: colors.border, borderRadius: radius.small },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.softBorder },
  cell: { gap: 4, paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
}));
