import { useState } from "react";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import AttachmentsField from "../../components/files/AttachmentsField.js";
import SelectField from "../../components/forms/SelectField.js";
import DiscardModal from "../../components/modals/DiscardModal.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_CATEGORIES } from "../../rules/cases.js";
import { MAX_NOTE_LENGTH } from "../../rules/handoverSchemas.js";
import { layout } from "../../styles/index.js";
import { buildEnumOptions } from "../../utils/lists.js";

/** Edits the draft directly rather than a form of its own, so that every change is stored. */
const DefectEditor = ({ item, recoveryKey, showsErrors, onChange, onRemove, onClose }) => {
  const { t } = useTranslation();
  const discardModal = useModal();
  const [wasCloseRefused, setWasCloseRefused] = useState(false);
  const { name, note, category, isUnlisted, files = [] } = item;
  const hasNote = note.trim() !== "";
  const removalLosesInput = isUnlisted && (hasNote || files.length > 0);

  return (
    <Card isSelected style={layout.stack}>
      <Text variant="cardTitle">{name}</Text>
      <TextField
        multiline
        autoFocus={!hasNote}
        label={t("handover.note")}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        error={!hasNote && (showsErrors || wasCloseRefused) && t("handover.noteRequired")}
        onChange={(text) => onChange({ note: text })}
      />
      <SelectField
        label={t("cases.category")}
        options={buildEnumOptions(t, "caseCategories", CASE_CATEGORIES)}
        value={category}
        onChange={(value) => onChange({ category: value })}
      />
      <AttachmentsField
        label={t("handover.photos")}
        addTitle={t("handover.addPhoto")}
        kinds={["image"]}
        recoveryKey={recoveryKey}
        value={files}
        onChange={(value) => onChange({ files: value })}
      />
      <ButtonRow>
        <Button
          title={t("handover.removeDefect")}
          variant="plain"
          onPress={removalLosesInput ? discardModal.open : onRemove}
        />
        <Button
          title={t("common.done")}
          onPress={hasNote ? onClose : () => setWasCloseRefused(true)}
        />
      </ButtonRow>
      <DiscardModal
        visible={discardModal.visible}
        onConfirm={onRemove}
        onClose={discardModal.close}
      />
    </Card>
  );
};

export default DefectEditor;
