import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { joinDetails } from "../../utils/format.js";
import CellMessages from "./CellMessages.js";

const COUNT_NAMES = ["newUnits", "newClients", "newOwnerships", "newDeliveries", "newAssignments"];

export const hasChanges = (result) => COUNT_NAMES.some((name) => result[name] > 0);

const ChangeCounts = ({ result }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card>
      {COUNT_NAMES.map((name) => (
        <DetailRow
          key={name}
          label={t(`imports.counts.${name}`)}
          value={formatNumber(result[name])}
        />
      ))}
    </Card>
  );
};

export const SkippedCells = ({ result: { skipped } }) => {
  const { t } = useTranslation();
  return (
    <CellMessages
      title={t("imports.skipped", { total: skipped.length })}
      entries={skipped}
      tone="warning"
    />
  );
};

export const ProblemsStep = ({ result: { problems, problemCount } }) => {
  const { t } = useTranslation();
  return (
    <>
      <CellMessages
        title={t("imports.problemCount", { count: problemCount })}
        entries={problems}
        tone="danger"
      />
      {problemCount > problems.length && (
        <Text variant="meta">{t("imports.firstProblems", { total: problems.length })}</Text>
      )}
    </>
  );
};

export const PreviewStep = ({ result }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <ChangeCounts result={result} />
      <SkippedCells result={result} />
      <SectionLabel>{t("imports.sample")}</SectionLabel>
      {result.sample.map((record) => (
        <RowCard
          key={record.row}
          variant="flat"
          title={joinDetails(record.unit, record.project)}
          subtitle={joinDetails(record.name, record.email ?? t("adminProjects.unsold"))}
          trailing={
            record.deliveredAt && <Text variant="meta">{formatDate(record.deliveredAt)}</Text>
          }
        />
      ))}
    </>
  );
};

export const DoneStep = ({ result }) => {
  const { t } = useTranslation();
  return (
    <>
      <ChangeCounts result={result} />
      <ButtonRow>
        <MenuLinkButton name="Assignments" title={t("imports.assignNext")} />
        <MenuLinkButton name="Invitations" title={t("invitations.inviteOwners")} />
      </ButtonRow>
      <SkippedCells result={result} />
    </>
  );
};
