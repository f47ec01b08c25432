import { View } from "react-native";
import IconButton from "../../components/common/IconButton.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import RemoteImage, { thumbnailStyles } from "../../components/files/RemoteImage.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { captionSchema } from "../../rules/phases.js";
import { useDeletePhasePhoto, useEditPhotoCaption } from "../../services/queries/phases.js";
import { colors, layout } from "../../styles/index.js";

const CaptionModal = ({ photo, onClose }) => {
  const { t } = useTranslation();
  const editCaption = useEditPhotoCaption(photo);
  const form = useForm({
    schema: captionSchema,
    initialValues: { caption: photo.caption },
    onSubmit: (input) => editCaption.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={t("phases.editCaption")} onClose={onClose}>
      <TextField label={t("phases.caption")} {...form.getField("caption")} />
    </FormModal>
  );
};

const PublishedPhoto = ({ photo }) => {
  const { t } = useTranslation();
  const deletePhoto = useDeletePhasePhoto(photo);
  const captionModal = useModal();
  const deleteModal = useModal();
  return (
    <View style={layout.tightRow}>
      <RemoteImage fileKey={photo.fileKey} style={thumbnailStyles.square} />
      <Text style={layout.fill}>{photo.caption}</Text>
      <IconButton
        icon="create-outline"
        label={t("phases.editCaption")}
        onPress={captionModal.open}
      />
      <IconButton
        icon="trash-outline"
        color={colors.red}
        label={t("phases.deletePhoto")}
        onPress={deleteModal.open}
      />
      {captionModal.visible && <CaptionModal photo={photo} onClose={captionModal.close} />}
      <ConfirmModal
        visible={deleteModal.visible}
        title={t("phases.deletePhoto")}
        message={t("phases.deletePhotoMessage")}
        confirmTitle={t("common.delete")}
        variant="danger"
        onConfirm={deletePhoto.mutateAsync}
        onClose={deleteModal.close}
      />
    </View>
  );
};

const PublishedPhotoList = ({ photos }) => {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("phases.publishedPhotos")}</SectionLabel>
      {photos.map((photo) => (
        <PublishedPhoto key={photo.id} photo={photo} />
      ))}
    </>
  );
};

export default PublishedPhotoList;
