import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useTransferableWorkload } from "./useTransferableWorkload.js";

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
