import { View } from "react-native";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useOpenCase } from "../../hooks/useOpenCase.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCaseActive } from "../../rules/cases.js";
import { colors, layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import CaseStatusTag from "./CaseStatusTag.js";
import DueText from "./DueText.js";
import { getOutcomeSection } from "./outcomeText.js";
import UrgentTag from "./UrgentTag.js";

export const describeAssignee = (t, { needsReassigning, assigneeName }) =>
  needsReassigning
    ? t("caseQueue.needsReassigning")
    : (assigneeName ?? t("caseQueue.views.unassigned"));

/** A case in a list. Without `onPress` it opens the case's own screen. */
const CaseCard = ({ caseRecord, leading, ...cardProps }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { user, isStaff } = useSession();
  const openCase = useOpenCase();
  const needsAnswer = !isStaff && caseRecord.status === "resolved";
  const assignee =
    caseRecord.assigneeId === user.id ? t("common.you") : describeAssignee(t, caseRecord);
  return (
    <Card
      variant={isCaseActive(caseRecord) || needsAnswer ? "raised" : "flat"}
      style={layout.tightStack}
      onPress={openCase && (() => openCase(caseRecord))}
      {...cardProps}
    >
      <View style={layout.tightRow}>
        {leading}
        <Text variant="meta" style={layout.fill}>
          {joinDetails(caseRecord.number, caseRecord.unitCode)}
        </Text>
        <CaseStatusTag status={caseRecord.status} />
      </View>
      <View style={layout.wrapRow}>
        <UrgentTag caseRecord={caseRecord} />
        <Text variant="cardTitle" numberOfLines={2} style={layout.shrink}>
          {caseRecord.title}
        </Text>
      </View>
      <View style={layout.tightRow}>
        <Text variant="meta" style={layout.fill}>
          {joinDetails(formatShortDate(caseRecord.createdAt), isStaff && assignee)}
        </Text>
        <DueText caseRecord={caseRecord} />
        {needsAnswer && (
          <Text variant="metaStrong" color={colors.teal}>
            {t(`${getOutcomeSection(caseRecord)}.question`)}
          </Text>
        )}
      </View>
    </Card>
  );
};

export default CaseCard;
