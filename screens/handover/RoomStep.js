import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import CheckRow from "../../components/common/CheckRow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isDefect } from "../../rules/handover.js";
import { MAX_WALK_ITEMS } from "../../rules/handoverSchemas.js";
import { patchItemAt, removeItemAt } from "../../utils/lists.js";
import DefectEditor from "./DefectEditor.js";
import WalkItem from "./WalkItem.js";

const RoomStep = ({ walk, step: { roomIndex }, showsErrors, onAmend, onPatch }) => {
  const { t } = useTranslation();
  const room = walk.rooms[roomIndex];

  const updateItems = (update, roomFields) =>
    onAmend(({ rooms }) => ({
      rooms: patchItemAt(rooms, roomIndex, {
        ...roomFields,
        items: update(rooms[roomIndex].items),
      }),
    }));
  const patchItem = (index, fields) => updateItems((items) => patchItemAt(items, index, fields));
  const setEditedItem = (editedItemIndex) => onPatch({ editedItemIndex });

  const editDefect = (index) => {
    if (!isDefect(room.items[index])) patchItem(index, { result: "defect" });
    setEditedItem(index);
  };

  /** A checklist item keeps its note and photos, so that marking it again restores them. */
  const removeDefect = (index) => {
    if (room.items[index].isUnlisted) updateItems((items) => removeItemAt(items, index));
    else patchItem(index, { result: null });
    setEditedItem(null);
  };

  const handleAddDefect = () => {
    const item = { name: t("handover.unlistedDefect"), category: "other", isUnlisted: true };
    updateItems((items) => [...items, { ...item, result: "defect", note: "" }]);
    setEditedItem(room.items.length);
  };

  const handleMarkRestOk = () =>
    updateItems((items) => items.map((item) => ({ ...item, result: item.result ?? "ok" })));

  const handleSkipChange = (isSkipped) =>
    updateItems((items) => items.map((item) => ({ ...item, result: null })), { isSkipped });

  const renderItem = (item, index) =>
    index === walk.editedItemIndex ? (
      <DefectEditor
        key={index}
        item={item}
        recoveryKey={`handover-${walk.id}-${roomIndex}-${index}`}
        showsErrors={showsErrors}
        onChange={(fields) => patchItem(index, fields)}
        onRemove={() => removeDefect(index)}
        onClose={() => setEditedItem(null)}
      />
    ) : (
      <WalkItem
        key={index}
        item={item}
        onResultChange={(result) => patchItem(index, { result })}
        onEditDefect={() => editDefect(index)}
      />
    );

  return (
    <>
      {!room.isSkipped && room.items.map(renderItem)}
      {!room.isSkipped && (
        <ButtonRow>
          <Button
            title={t("handover.addDefect")}
            icon="add"
            variant="secondary"
            disabled={room.items.length >= MAX_WALK_ITEMS}
            onPress={handleAddDefect}
          />
          {room.items.some((item) => !item.result) && (
            <Button
              title={t("handover.markRestOk")}
              icon="checkmark-done"
              variant="secondary"
              onPress={handleMarkRestOk}
            />
          )}
        </ButtonRow>
      )}
      {!room.items.some(isDefect) && (
        <CheckRow
          label={t("handover.skipRoom")}
          value={room.isSkipped}
          onChange={handleSkipChange}
        />
      )}
    </>
  );
};

export default RoomStep;
