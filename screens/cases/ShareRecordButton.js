import HeaderButton from "../../components/layout/HeaderButton.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useShareDownload } from "../../services/queries/files.js";

const ShareRecordButton = ({ caseRecord: { id, number } }) => {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const file = { path: `/cases/${id}/record`, name: `${number}.pdf`, mime: "application/pdf" };
  return (
    <HeaderButton
      isIconOnly
      icon="share-outline"
      label={t("caseRecord.share")}
      loading={shareDownload.isPending}
      onPress={() => shareDownload.mutate(file)}
    />
  );
};

export default ShareRecordButton;
