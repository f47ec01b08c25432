import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import Text from "../../components/common/Text.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useRouter } from "../../context/RouterContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { workloadTransferSchema } from "../../rules/admin.js";
import {
  useStaff,
  useTransferWorkload,
  useUser,
  useWorkload,
} from "../../services/queries/users.js";
import { showToast } from "../../utils/toasts.js";
import StaffChoice from "./StaffChoice.js";

const TransferForm = ({ userId, workload }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const user = useUser(userId).data;
  const transferWorkload = useTransferWorkload(userId);
  const form = useForm({
    schema: workloadTransferSchema,
    initialValues: { toUserId: null },
    onSubmit: async (input) => {
      await transferWorkload.mutateAsync(input);
      showToast(t("workload.transferred"));
    },
  });
  return (
    <FormScreen hasHero form={form} title={t("workload.title")} submitTitle={t("workload.submit")}>
      <Card>
        <Text variant="cardTitle">{user?.fullName}</Text>
        <DetailRow label={t("workload.clients")} value={workload.clientCount} />
        <DetailRow label={t("workload.openCases")} value={workload.openCaseCount} />
        <Text variant="meta">{t("workload.hint")}</Text>
      </Card>
      <Card>
        <StaffChoice
          label={t("workload.colleague")}
          excludedId={userId}
          {...form.getField("toUserId")}
        />
      </Card>
      <Button title={t("workload.later")} variant="plain" onPress={goBack} />
    </FormScreen>
  );
};

const TransferScreen = ({ params: { userId } }) => {
  const { t } = useTranslation();
  // Loaded here as well, so that the form's choices do not wait for the workload.
  useStaff("case.manage");
  return (
    <RecordLoader title={t("workload.title")} query={useWorkload(userId)}>
      {(workload) => <TransferForm userId={userId} workload={workload} />}
    </RecordLoader>
  );
};

export default TransferScreen;
