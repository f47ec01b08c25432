import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** Opens the activity log of one user, unit or role. It needs `admin.activity`. */
const HistoryCard = ({ subjectId }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  if (!hasPermission("admin.activity")) return null;
  return (
    <>
      <SectionLabel>{t("activity.history")}</SectionLabel>
      <RowCard
        icon="reader-outline"
        title={t("activity.seeChanges")}
        onPress={() => openLink(`/admin/activity?subjectId=${subjectId}`)}
      />
    </>
  );
};

export default HistoryCard;
