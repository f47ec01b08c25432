import { StyleSheet } from "react-native";
import { getOutcomeSection } from "../../components/cases/outcomeText.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useOpenCase } from "../../hooks/useOpenCase.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useCases } from "../../services/queries/cases.js";
import { colors } from "../../styles/index.js";

const PROMPT_COUNT = 3;

const describePrompt = (t, caseRecord) =>
  caseRecord.status === "resolved"
    ? { icon: "help-circle-outline", title: t(`${getOutcomeSection(caseRecord)}.question`) }
    : { icon: "calendar-outline", title: t("repairs.promptTitle") };

/** The newest cases that await the owner's answer or visit time. With none, it renders nothing. */
const CasePrompts = () => {
  const { t } = useTranslation();
  const openCase = useOpenCase();
  const { data: cases = [] } = useCases({ awaitsOwner: true, limit: PROMPT_COUNT });
  if (cases.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("home.awaitingYou")}</SectionLabel>
      {cases.map((caseRecord) => (
        <RowCard
          key={caseRecord.id}
          {...describePrompt(t, caseRecord)}
          subtitle={caseRecord.title}
          variant="flat"
          style={styles.prompt}
          onPress={() => openCase(caseRecord)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  prompt: { borderColor: colors.amberTint, backgroundColor: colors.amberTint },
});

export default CasePrompts;
