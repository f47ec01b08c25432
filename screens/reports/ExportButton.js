import HeaderButton from "../../components/layout/HeaderButton.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useShareDownload } from "../../services/queries/files.js";
import { appendQuery } from "../../utils/queryString.js";

/** Exports the cases that match `filters` as CSV. */
const ExportButton = ({ filters }) => {
  const { t, i18n } = useTranslation();
  const download = useShareDownload();

  const handleExport = () =>
    download.mutate({
      path: appendQuery("/reports/cases.csv", { ...filters, language: i18n.language }),
      name: t("reports.fileName"),
      mime: "text/csv",
    });

  return (
    <HeaderButton
      icon="download-outline"
      label={t("reports.export")}
      variant="primary"
      loading={download.isPending}
      onPress={handleExport}
    />
  );
};

export default ExportButton;
