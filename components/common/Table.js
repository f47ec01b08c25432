import { isValidElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const OPTIONAL_COLUMN_MIN_WIDTH = 1150;

/** Omits each column with `isOptional` in a window narrower than OPTIONAL_COLUMN_MIN_WIDTH. */
export const useVisibleColumns = (columns) => {
  const showsOptionalColumns = useWindowDimensions().width >= OPTIONAL_COLUMN_MIN_WIDTH;
  return columns.filter((column) => showsOptionalColumns || !column.isOptional);
};

// Without `minWidth`, a browser widens the cell to its longest word, such as an e-mail address.
const getCellStyle = ({ flex = 1, width }) => (width ? { width } : { flex, minWidth: 0 });

export const TableHeader = ({ columns }) => (
  <View style={[layout.row, styles.header]}>
    {columns.map((column) => (
      <Text key={column.key} variant="label" style={getCellStyle(column)}>
        {column.title}
      </Text>
    ))}
  </View>
);

const TableCell = ({ column, row }) => {
  const content = column.render ? column.render(row) : row[column.key];
  return isValidElement(content) ? (
    <View style={[styles.elementCell, getCellStyle(column)]}>{content}</View>
  ) : (
    <Text variant={column.variant} numberOfLines={2} style={getCellStyle(column)}>
      {content}
    </Text>
  );
};

export const TableRow = ({ columns, row, onPress }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress && (() => onPress(row))} style={[layout.row, styles.row]}>
      {columns.map((column) => (
        <TableCell key={column.key} column={column} row={row} />
      ))}
    </Container>
  );
};

/**
 * A short table, for use inside a Card. TableScreen shows a long one.
 *
 * @param props.columns `{key, title, flex?, width?, variant?, isOptional?, render?}`; a cell shows
 *   `row[key]`, or `render(row)`, which returns text or an element
 * @param props.rows each with an `id`
 * @param props.onRowPress `(row) => void`; makes each row a button, which cannot hold table roles
 */
const Table = ({ label, columns, rows, onRowPress }) => {
  const visibleColumns = useVisibleColumns(columns);
  return (
    <View role="group" aria-label={label}>
      <TableHeader columns={visibleColumns} />
      {rows.map((row) => (
        <TableRow key={row.id} columns={visibleColumns} row={row} onPress={onRowPress} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  elementCell: { alignItems: "flex-start" },
});

export default Table;
