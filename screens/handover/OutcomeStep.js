import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import TextField from "../../components/common/TextField.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { listAllowedOutcomes, listDefects } from "../../rules/handover.js";
import { MAX_NOTE_LENGTH } from "../../rules/handoverSchemas.js";
import MetersAndKeys from "./MetersAndKeys.js";

const OutcomeStep = ({ walk, showsErrors, onAmend }) => {
  const { t } = useTranslation();
  const defects = listDefects(walk);
  return (
    <>
      <Card role="radiogroup" aria-label={t("handover.steps.outcome")}>
        {listAllowedOutcomes(walk).map((outcome) => (
          <CheckRow
            key={outcome}
            role="radio"
            label={t(`handoverOutcomes.${outcome}`)}
            detail={t(`handover.outcomeHints.${outcome}`)}
            value={walk.outcome === outcome}
            onChange={() => onAmend(() => ({ outcome }))}
          />
        ))}
      </Card>
      {walk.outcome === "refused" && (
        <TextField
          multiline
          label={t("handover.refusalReason")}
          value={walk.refusalReason}
          maxLength={MAX_NOTE_LENGTH}
          error={showsErrors && !walk.refusalReason.trim() && t("validation.required")}
          onChange={(refusalReason) => onAmend(() => ({ refusalReason }))}
        />
      )}
      {defects.length > 0 && <SectionLabel>{t("handover.defects")}</SectionLabel>}
      {defects.map(({ roomName, name, note }, index) => (
        <RowCard key={index} variant="flat" title={`${roomName}: ${name}`} subtitle={note} />
      ))}
      <MetersAndKeys meters={walk.meters} keys={walk.keys} />
    </>
  );
};

export default OutcomeStep;
