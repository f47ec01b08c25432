import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import RowActions from "../../components/common/RowActions.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { patchItemAt, removeItemAt, swapItems } from "../../utils/lists.js";
import { ENTRY_KINDS } from "./checklistEntryKinds.js";
import ChecklistEntryModal from "./ChecklistEntryModal.js";

const EntryRow = ({ kind, entry, ...actionProps }) => {
  const { t } = useTranslation();
  const isRoom = kind === "room";
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text variant={isRoom ? "cardTitle" : "body"} color={isRoom ? colors.teal : colors.ink}>
          {entry.name}
        </Text>
        {kind === "item" && <Text variant="meta">{t(`caseCategories.${entry.category}`)}</Text>}
      </View>
      <RowActions name={entry.name} {...actionProps} />
    </View>
  );
};

/** An editable, ordered list of one of ENTRY_KINDS. `renderEntry(row, index)` can wrap each row. */
const ChecklistEntryList = ({ kind, entries, onChange, renderEntry = (row) => row }) => {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const { maxCount, blankEntry } = ENTRY_KINDS[kind];

  const handleSave = (fields) =>
    onChange(
      edited.isNew
        ? [...entries, { ...blankEntry, ...fields }]
        : patchItemAt(entries, edited.index, fields),
    );

  const handleDelete = () => {
    onChange(removeItemAt(entries, edited.index));
    setEdited(null);
  };

  const renderRow = (entry, index) => (
    <EntryRow
      kind={kind}
      entry={entry}
      index={index}
      rowCount={entries.length}
      onMove={(toIndex) => onChange(swapItems(entries, index, toIndex))}
      onEdit={() => setEdited({ entry, index })}
    />
  );

  return (
    <>
      {entries.map((entry, index) => (
        <Fragment key={index}>{renderEntry(renderRow(entry, index), index)}</Fragment>
      ))}
      <Button
        title={t(`checklist.add.${kind}`)}
        icon="add"
        variant={kind === "room" ? "secondary" : "plain"}
        disabled={entries.length >= maxCount}
        onPress={() => setEdited({ entry: blankEntry, isNew: true })}
      />
      {edited && (
        <ChecklistEntryModal
          kind={kind}
          entry={edited.entry}
          isNew={edited.isNew}
          onSave={handleSave}
          onDelete={handleDelete}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});

export default ChecklistEntryList;
