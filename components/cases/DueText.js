import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCaseActive, isCaseOverdue } from "../../rules/cases.js";
import { colors } from "../../styles/index.js";
import { countCalendarDays } from "../../utils/format.js";
import Text from "../common/Text.js";

/** The time left until an active case is due. It renders nothing for any other case. */
const DueText = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useNow();
  if (!isCaseActive(caseRecord)) return null;

  const values = {
    count: Math.abs(countCalendarDays(now, caseRecord.dueAt)),
    time: formatTime(caseRecord.dueAt),
  };
  return isCaseOverdue(caseRecord, now) ? (
    <Text variant="metaStrong" color={colors.red}>
      {t("cases.overdue", values)}
    </Text>
  ) : (
    <Text variant="meta">{t("cases.due", values)}</Text>
  );
};

export default DueText;
