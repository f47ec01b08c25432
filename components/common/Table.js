import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const getCellStyle = ({ flex = 1, width }) => [styles.cell, width ? { width } : { flex }];

export const TableHeader = ({ columns, hasTableRoles }) => (
  <View role={hasTableRoles ? "row" : undefined} style={[layout.row, styles.header]}>
    {columns.map((column) => (
      <View
        key={column.key}
        role={hasTableRoles ? "columnheader" : undefined}
        style={getCellStyle(column)}
      >
        <Text variant="label">{column.title}</Text>
      </View>
    ))}
  </View>
);

const TableCell = ({ column, row, role }) => {
  const content = column.render ? column.render(row) : row[column.key];
  return (
    <View role={role} style={getCellStyle(column)}>
      {isValidElement(content) ? (
        content
      ) : (
        <Text variant={column.variant} numberOfLines={2} style={styles.text}>
          {content}
        </Text>
      )}
    </View>
  );
};

/** With `onPress` the row is one button. */
export const TableRow = ({ columns, row, onPress }) => {
  const cells = columns.map((column) => (
    <TableCell key={column.key} column={column} row={row} role={onPress ? undefined : "cell"} />
  ));
  return onPress ? (
    <Touchable onPress={() => onPress(row)} style={[layout.row, styles.row]}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={[layout.row, styles.row]}>
      {cells}
    </View>
  );
};

/**
 * A short table, for use inside a Card. TableScreen shows a long one.
 *
 * @param props.columns `{key, title, flex?, width?, variant?, render?}`; a cell shows `row[key]`,
 *   or `render(row)`, which returns text or an element
 * @param props.rows each with an `id`
 * @param props.onRowPress `(row) => void`; the rows are then buttons, which cannot hold table roles
 */
const Table = ({ label, columns, rows, onRowPress }) => (
  <View role={onRowPress ? "group" : "table"} aria-label={label}>
    <TableHeader columns={columns} hasTableRoles={!onRowPress} />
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
  cell: { alignItems: "flex-start" },
  text: { maxWidth: "100%" },
});

export default Table;
