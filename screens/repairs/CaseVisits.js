import { StyleSheet, View } from "react-native";
import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isUpcoming } from "../../rules/appointments.js";
import { isCaseActive } from "../../rules/cases.js";
import { useCaseVisits, useWithdrawVisitRequest } from "../../services/queries/repairs.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import { appendQuery } from "../../utils/queryString.js";
import VisitRequestModal from "./VisitRequestModal.js";

const OwnerPrompt = ({ onPickTime }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrapRow, styles.prompt]}>
      <View style={styles.promptText}>
        <Text variant="strong">{t("repairs.promptTitle")}</Text>
        <Text variant="meta" color={colors.ink}>
          {t("repairs.promptMessage")}
        </Text>
      </View>
      <Button title={t("repairs.pickTime")} onPress={onPickTime} />
    </View>
  );
};

const PendingRequest = ({ caseId, onPickTime }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const withdrawRequest = useWithdrawVisitRequest(caseId);
  return (
    <Banner title={t("visitEvents.visit_requested")} message={t("repairs.awaitingOwner")}>
      <ButtonRow>
        {hasPermission("appointment.manage") && (
          <Button title={t("repairs.bookForOwner")} variant="secondary" onPress={onPickTime} />
        )}
        <Button
          title={t("repairs.withdraw")}
          variant="secondary"
          loading={withdrawRequest.isPending}
          onPress={() => withdrawRequest.mutate()}
        />
      </ButtonRow>
    </Banner>
  );
};

/** A case's upcoming repair visits, and its request for one. */
const CaseVisits = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const now = useNow();
  const { data } = useCaseVisits(caseRecord.id);
  const requestModal = useModal();
  if (!data) return null;

  const visits = data.items.filter((visit) => isUpcoming(visit, now));
  const canManage = hasPermission("case.manage");
  const { projectId, unitId, clientId } = caseRecord;
  const handlePickTime = () =>
    openLink(appendQuery(`/cases/${caseRecord.id}/visit`, { projectId, unitId, clientId }));

  return (
    <>
      {visits.map((visit) => (
        <AppointmentRow
          key={visit.id}
          appointment={visit}
          title={t("repairs.visit")}
          onPress={visit.isReadable ? () => openLink(`/appointments/${visit.id}`) : undefined}
        />
      ))}
      {data.isRequested && canManage && (
        <PendingRequest caseId={caseRecord.id} onPickTime={handlePickTime} />
      )}
      {data.isRequested && !canManage && hasPermission("appointment.book") && (
        <OwnerPrompt onPickTime={handlePickTime} />
      )}
      {!data.isRequested && canManage && isCaseActive(caseRecord) && visits.length === 0 && (
        <Button
          title={t("repairs.request")}
          icon="calendar-outline"
          variant="secondary"
          onPress={requestModal.open}
        />
      )}
      {requestModal.visible && (
        <VisitRequestModal caseId={caseRecord.id} onClose={requestModal.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.amberTint,
  },
  promptText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

export default CaseVisits;
