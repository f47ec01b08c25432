import { useState } from "react";
import { describeAssignee } from "../../components/cases/CaseCard.js";
import ClientRow from "../../components/clients/ClientRow.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import SelectField from "../../components/forms/SelectField.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canChangeUrgency, isCaseActive, STAFF_TRANSITIONS } from "../../rules/cases.js";
import {
  useAssignCase,
  useChangeCaseStatus,
  useChangeCaseUrgency,
} from "../../services/queries/cases.js";
import { layout } from "../../styles/index.js";
import StatusChangeModal from "./StatusChangeModal.js";
import { useAssigneeOptions } from "./useAssigneeOptions.js";

// Closing is normally left to the owner.
const MOVE_VARIANTS = { rejected: "danger", closed: "secondary" };

const StaffActions = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const assigneeOptions = useAssigneeOptions();
  const changeUrgency = useChangeCaseUrgency(caseRecord.id);
  const assignCase = useAssignCase(caseRecord.id);
  const changeStatus = useChangeCaseStatus(caseRecord.id);
  const [statusToConfirm, setStatusToConfirm] = useState(null);
  const nextStatuses = STAFF_TRANSITIONS[caseRecord.status];
  const needsAssignee =
    isCaseActive(caseRecord) && (!caseRecord.assigneeId || caseRecord.needsReassigning);

  // A move that keeps the case active needs no confirmation.
  const handleMove = (status) =>
    isCaseActive({ status }) ? changeStatus.mutate({ status }) : setStatusToConfirm(status);

  return (
    <Card style={layout.stack}>
      {nextStatuses.length > 0 && (
        <ButtonRow>
          {nextStatuses.map((status) => (
            <Button
              key={status}
              title={t(`caseQueue.moves.${status}`)}
              variant={MOVE_VARIANTS[status] ?? "primary"}
              disabled={changeStatus.isPending}
              onPress={() => handleMove(status)}
            />
          ))}
        </ButtonRow>
      )}
      <ClientRow record={caseRecord} />
      <SelectField
        label={t("caseQueue.assignee")}
        placeholder={describeAssignee(t, caseRecord)}
        {...assigneeOptions}
        value={caseRecord.assigneeId}
        onChange={assignCase.mutate}
      />
      {needsAssignee && (
        <Button
          title={t("caseQueue.assignToMe")}
          icon="person-add-outline"
          variant="secondary"
          loading={assignCase.isPending}
          onPress={() => assignCase.mutate(user.id)}
        />
      )}
      {canChangeUrgency(caseRecord) && (
        <CheckRow
          label={t("urgency.urgent")}
          detail={t("urgency.staffHint")}
          value={caseRecord.urgent}
          disabled={changeUrgency.isPending}
          onChange={changeUrgency.mutate}
        />
      )}
      {statusToConfirm && (
        <StatusChangeModal
          cases={[caseRecord]}
          status={statusToConfirm}
          title={t(`caseQueue.moves.${statusToConfirm}`)}
          acceptsPhotos={statusToConfirm === "resolved"}
          onSubmit={changeStatus.mutateAsync}
          onClose={() => setStatusToConfirm(null)}
        />
      )}
    </Card>
  );
};

export default StaffActions;
