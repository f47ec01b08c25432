import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Spinner from "../../components/common/Spinner.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useShareDownload } from "../../services/queries/files.js";
import { colors } from "../../styles/index.js";
import { appendQuery } from "../../utils/queryString.js";

/** Exports the cases that match `filters` as CSV. */
const ExportButton = ({ filters }) => {
  const { t, i18n } = useTranslation();
  const isWide = useIsWide();
  const download = useShareDownload();
  const label = t("reports.export");

  const handleExport = () =>
    download.mutate({
      path: appendQuery("/reports/cases.csv", { ...filters, language: i18n.language }),
      name: t("reports.fileName"),
      mime: "text/csv",
    });

  if (isWide) return <Button title={label} loading={download.isPending} onPress={handleExport} />;
  if (download.isPending) return <Spinner isInline color={colors.onInk} />;
  return <HeaderButton icon="download-outline" label={label} onPress={handleExport} />;
};

export default ExportButton;
