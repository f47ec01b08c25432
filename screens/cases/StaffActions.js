import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeAssignee } from "../../components/cases/CaseCard.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import SelectField from "../../components/forms/SelectField.js";
import { isCaseActive, STAFF_TRANSITIONS } from "../../rules/cases.js";
import { useAssignCase, useChangeCaseStatus } from "../../services/queries/cases.js";
import { useStaff } from "../../services/queries/users.js";
import { layout } from "../../styles/index.js";
import { buildRecordOptions } from "../../utils/lists.js";
import StatusChangeModal from "./StatusChangeModal.js";

const StaffActions = ({ caseRecord }) => {
  const { t } = useTranslation();
  const staffQuery = useStaff("case.manage");
  const assignCase = useAssignCase(caseRecord.id);
  const changeStatus = useChangeCaseStatus(caseRecord.id);
  const [statusToConfirm, setStatusToConfirm] = useState(null);
  const nextStatuses = STAFF_TRANSITIONS[caseRecord.status];

  // A move that keeps the case active needs no confirmation.
  const handleMove = (status) =>
    isCaseActive({ status }) ? changeStatus.mutate({ status }) : setStatusToConfirm(status);

  return (
    <Card style={layout.stack}>
      <DetailRow label={t("cases.client")} value={caseRecord.clientName} />
      <DetailRow label={t("projects.project")} value={caseRecord.projectName} />
      <SelectField
        label={t("caseQueue.assignee")}
        placeholder={describeAssignee(t, caseRecord)}
        query={staffQuery}
        options={[
          { value: null, label: t("caseQueue.views.unassigned") },
          ...buildRecordOptions(staffQuery.data, "fullName"),
        ]}
        value={caseRecord.assigneeId}
        onChange={assignCase.mutate}
      />
      {nextStatuses.length > 0 && (
        <ButtonRow>
          {nextStatuses.map((status) => (
            <Button
              key={status}
              title={t(`caseQueue.moves.${status}`)}
              variant={status === "rejected" ? "danger" : "primary"}
              disabled={changeStatus.isPending}
              onPress={() => handleMove(status)}
            />
          ))}
        </ButtonRow>
      )}
      {statusToConfirm && (
        <StatusChangeModal
          caseRecord={caseRecord}
          status={statusToConfirm}
          title={t(`caseQueue.moves.${statusToConfirm}`)}
          onClose={() => setStatusToConfirm(null)}
        />
      )}
    </Card>
  );
};

export default StaffActions;
