import { StyleSheet } from "react-native";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Field from "../../components/common/Field.js";
import AttachModal from "../../components/files/AttachModal.js";
import LocalImage from "../../components/files/LocalImage.js";
import RemoteImage from "../../components/files/RemoteImage.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../styles/index.js";

/** `value` is null, a stored picture as `{fileKey}`, or a newly picked one as `{localFile}`. */
const NewsImageField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const attachModal = useModal();
  return (
    <Field label={t("news.image")} error={error}>
      {value?.fileKey && <RemoteImage fileKey={value.fileKey} style={styles.preview} />}
      {value?.localFile && <LocalImage file={value.localFile} style={styles.preview} />}
      <ButtonRow>
        <Button
          title={t(value ? "news.replaceImage" : "news.addImage")}
          icon="image-outline"
          variant="secondary"
          onPress={attachModal.open}
        />
        {value && (
          <Button title={t("news.removeImage")} variant="plain" onPress={() => onChange(null)} />
        )}
      </ButtonRow>
      <AttachModal
        visible={attachModal.visible}
        kinds={["image"]}
        maxCount={1}
        onAttach={([localFile]) => onChange({ localFile })}
        onClose={attachModal.close}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  preview: { width: 240, aspectRatio: 3 / 2, marginBottom: spacing.sm },
});

export default NewsImageField;
