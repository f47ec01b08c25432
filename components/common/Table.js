import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const getCellStyle = ({ flex = 1, width }) => (width ? { width } : { flex });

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

export const TableRow = ({ columns, row, onPress }) => (
  <Touchable onPress={() => onPress(row)} style={[layout.row, styles.row]}>
    {columns.map((column) => (
      <TableCell key={column.key} column={column} row={row} />
    ))}
  </Touchable>
);

/**
 * A short table, for use inside a Card. TableScreen shows a long one.
 *
 * @param props.columns `{key, title, flex?, width?, variant?, render?}`; a cell shows `row[key]`,
 *   or `render(row)`, which returns text or an element
 * @param props.rows each with an `id`
 * @param props.onRowPress `(row) => void`; each row is one button, which cannot hold table roles
 */
const Table = ({ label, columns, rows, onRowPress }) => (
  <View role="group" aria-label={label}>
    <TableHeader columns={columns} />
    {rows.map((row) => (
      <TableRow key={row.id} columns={columns} row={row} onPress={onRowPress} />
    ))}
  </View>
);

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
