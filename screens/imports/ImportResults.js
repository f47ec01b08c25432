import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/format.js";

const COUNT_NAMES = ["newUnits", "newClients", "newOwnerships", "newDeliveries", "newAssignments"];
const ENTRY_PAGE_SIZE = 50;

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

/** Messages about single cells, `{row, column, message}`. */
const CellMessages = ({ title, entries, tone }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(ENTRY_PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {entries.slice(0, visibleCount).map((entry, index) => (
        <Banner key={index} tone={tone} title={t("imports.cell", entry)} message={entry.message} />
      ))}
      {entries.length > visibleCount && (
        <Button
          title={t("imports.showMore")}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ENTRY_PAGE_SIZE)}
        />
      )}
    </>
  );
};

const SkippedCells = ({ result: { skipped } }) => {
  const { t } = useTranslation();
  return (
    <CellMessages
      title={t("imports.skipped", { total: skipped.length })}
      entries={skipped}
      tone="warning"
    />
  );
};

export const ProblemsStep = ({ result: { problems, problemCount }, onMatchColumns }) => {
  const { t } = useTranslation();
  return (
    <>
      <Button
        title={t("imports.steps.columns.title")}
        variant="secondary"
        onPress={onMatchColumns}
      />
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

export const PreviewStep = ({ result, onMatchColumns, onPickFile }) => {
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
          icon="key-outline"
          title={joinDetails(record.unit, record.project)}
          subtitle={joinDetails(
            record.name,
            record.email ?? t("imports.unsold"),
            record.deliveredAt && formatDate(record.deliveredAt),
          )}
        />
      ))}
      <ButtonRow>
        <Button
          title={t("imports.steps.columns.title")}
          variant="secondary"
          onPress={onMatchColumns}
        />
        <Button title={t("imports.otherFile")} variant="secondary" onPress={onPickFile} />
      </ButtonRow>
    </>
  );
};

export const DoneStep = ({ result }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  return (
    <>
      <ChangeCounts result={result} />
      <ButtonRow>
        {hasPermission("admin.assignments") && (
          <Button
            title={t("imports.assignNext")}
            variant="secondary"
            onPress={() => openLink("/admin/assignments")}
          />
        )}
        {hasPermission("admin.users") && (
          <Button
            title={t("imports.inviteNext")}
            variant="secondary"
            onPress={() => openLink("/admin/invitations")}
          />
        )}
      </ButtonRow>
      <SkippedCells result={result} />
    </>
  );
};
