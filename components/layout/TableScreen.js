import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, radii, spacing } from "../../styles/index.js";
import { TableHeader, TableRow, useVisibleColumns } from "../common/Table.js";
import ListScreen from "./ListScreen.js";

/** A ListScreen whose rows are a table on a wide screen. `columns` and `onRowPress` are Table's. */
const TableScreen = ({ columns, onRowPress, ...listProps }) => {
  const isWide = useIsWide();
  const visibleColumns = useVisibleColumns(columns);
  const lastIndex = (listProps.query.data?.length ?? 0) - 1;

  const renderRow = (row, index) => (
    <View style={[styles.segment, index === 0 && styles.first, index === lastIndex && styles.last]}>
      {index === 0 && <TableHeader columns={visibleColumns} />}
      <TableRow columns={visibleColumns} row={row} onPress={onRowPress} />
    </View>
  );

  return isWide ? (
    <ListScreen {...listProps} isFullWidth rowGap={0} renderItem={renderRow} />
  ) : (
    <ListScreen {...listProps} />
  );
};

// The list is virtualized, so each row draws its own segment of the surrounding card.
const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default TableScreen;
