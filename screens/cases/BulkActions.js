import { useState } from "react";
import { View } from "react-native";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import CheckRow from "../../components/common/CheckRow.js";
import Text from "../../components/common/Text.js";
import SelectModal from "../../components/modals/SelectModal.js";
import SheetModal from "../../components/modals/SheetModal.js";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_STATUSES, MAX_BULK_CASES, STAFF_TRANSITIONS } from "../../rules/cases.js";
import { useAssignCases, useMoveCases } from "../../services/queries/cases.js";
import { layout } from "../../styles/index.js";
import { showToast } from "../../utils/toasts.js";
import StatusChangeModal from "./StatusChangeModal.js";
import { useAssigneeOptions } from "./useAssigneeOptions.js";

/** Each status that some of `selectedCases` may move to, with those cases. */
const listMoves = (selectedCases) =>
  CASE_STATUSES.map((status) => ({
    status,
    cases: selectedCases.filter((caseRecord) =>
      STAFF_TRANSITIONS[caseRecord.status].includes(status),
    ),
  })).filter((move) => move.cases.length > 0);

const getIds = (cases) => cases.map(({ id }) => id);

/** The queue's footer while cases are being selected. `selection` is from `useCaseSelection`. */
const BulkActions = ({ selection }) => {
  const { t } = useTranslation();
  const assigneeOptions = useAssigneeOptions();
  const assignModal = useModal();
  const moveModal = useModal();
  const assignCases = useAssignCases();
  const moveCases = useMoveCases();
  const [moveToConfirm, setMoveToConfirm] = useState(null);
  useHardwareBack(selection.end);
  const { selectedCases } = selection;
  const count = selectedCases.length;
  const moves = listMoves(selectedCases);

  const describeMove = ({ status, cases }) => `${t(`caseQueue.moves.${status}`)} (${cases.length})`;

  const handleUpdated = ({ items }) => {
    showToast(t("caseQueue.updated", { count: items.length }));
    selection.end();
  };
  const handleAssign = ({ value: assigneeId }) =>
    assignCases.mutate(
      { caseIds: getIds(selectedCases), assigneeId },
      { onSuccess: handleUpdated },
    );
  const handleMove = (change) =>
    moveCases.mutateAsync({ ...change, caseIds: getIds(moveToConfirm.cases) }).then(handleUpdated);

  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <CheckRow
            label={t("caseQueue.selectAll")}
            detail={count === MAX_BULK_CASES && t("caseQueue.selectionLimit", { max: count })}
            value={selection.isComplete}
            onChange={selection.toggleAll}
          />
        </View>
        <Text variant="strong" aria-live="polite">
          {t("caseQueue.selected", { count })}
        </Text>
      </View>
      <ButtonRow>
        <Button
          title={t("caseQueue.assign")}
          disabled={count === 0}
          loading={assignCases.isPending}
          onPress={assignModal.open}
        />
        <Button
          title={t("caseQueue.move")}
          variant="secondary"
          disabled={moves.length === 0}
          onPress={moveModal.open}
        />
      </ButtonRow>
      <SelectModal
        {...assigneeOptions}
        visible={assignModal.visible}
        title={t("caseQueue.assign")}
        selectedValues={[]}
        onSelect={handleAssign}
        onClose={assignModal.close}
      />
      <SheetModal visible={moveModal.visible} title={t("caseQueue.move")} onClose={moveModal.close}>
        {moves.map((move) => (
          <Button
            key={move.status}
            title={describeMove(move)}
            variant={move.status === "rejected" ? "danger" : "secondary"}
            onPress={() => setMoveToConfirm(move)}
          />
        ))}
        {moveToConfirm && (
          <StatusChangeModal
            {...moveToConfirm}
            title={describeMove(moveToConfirm)}
            onSubmit={handleMove}
            onClose={() => setMoveToConfirm(null)}
          />
        )}
      </SheetModal>
    </>
  );
};

export default BulkActions;
