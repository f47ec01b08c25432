import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useWorkload } from "../../services/queries/users.js";

/** The user's clients and open cases, if there are any and the signed-in user may transfer them. */
export const useTransferableWorkload = (userId) => {
  const { hasPermission } = useSession();
  const workload = useWorkload(userId).data;
  const hasWorkload = workload?.clientCount > 0 || workload?.openCaseCount > 0;
  return hasWorkload && hasPermission("admin.assignments") ? workload : null;
};

const WorkloadBanner = ({ user }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const workload = useTransferableWorkload(user.id);
  const isAvailable = user.active && user.isStaff;
  if (!workload) return null;
  return (
    <Banner
      tone={isAvailable ? "success" : "warning"}
      title={t(isAvailable ? "workload.current" : "caseQueue.needsReassigning")}
      message={t("workload.summary", workload)}
    >
      <Button
        title={t("workload.title")}
        variant="secondary"
        onPress={() => openLink(`/admin/users/${user.id}/transfer`)}
      />
    </Banner>
  );
};

export default WorkloadBanner;
