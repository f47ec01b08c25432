import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_ATTACHMENTS } from "../../rules/files.js";
import Button from "../common/Button.js";
import Field from "../common/Field.js";
import AttachModal from "./AttachModal.js";
import LocalFileList from "./LocalFileList.js";

/** A form field whose value is a list of local files, shown by `ListComponent`. */
const AttachmentsField = ({
  value,
  onChange,
  kinds,
  maxCount = MAX_ATTACHMENTS,
  addTitle,
  recoveryKey,
  ListComponent = LocalFileList,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const attachModal = useModal();
  return (
    <Field {...fieldProps}>
      <ListComponent files={value} onChange={onChange} />
      <Button
        title={addTitle ?? t("files.attach")}
        icon="attach-outline"
        variant="secondary"
        onPress={attachModal.open}
      />
      <AttachModal
        visible={attachModal.visible}
        kinds={kinds}
        recoveryKey={recoveryKey}
        maxCount={maxCount}
        attachedCount={value.length}
        onAttach={(files) => onChange([...value, ...files])}
        onClose={attachModal.close}
      />
    </Field>
  );
};

export default AttachmentsField;
