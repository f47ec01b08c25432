import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Card from "../common/Card.js";
import ProgressBar from "../common/ProgressBar.js";
import Text from "../common/Text.js";
import PdfLink from "../files/PdfLink.js";
import OutcomeTag from "./OutcomeTag.js";

const RepairProgress = ({ handover: { defectCount, fixedCount, rejectedCount } }) => {
  const { t } = useTranslation();
  const label = joinDetails(
    t("handover.fixedProgress", { fixedCount, defectCount }),
    rejectedCount > 0 && t("handover.rejectedCount", { count: rejectedCount }),
  );
  return (
    <>
      <Text variant="strong">{label}</Text>
      <ProgressBar percent={(100 * fixedCount) / defectCount} label={label} />
    </>
  );
};

/** A signed handover with its repair progress and certificate. Its children are actions. */
const HandoverCard = ({ handover, children }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card>
      <View style={layout.wrapRow}>
        <View style={layout.shrink}>
          <Text variant="cardTitle">{handover.unitCode}</Text>
          <Text variant="meta">
            {t("handover.signedOn", { date: formatDate(handover.signedDate) })}
          </Text>
        </View>
        <View style={layout.fill} />
        <OutcomeTag outcome={handover.outcome} />
      </View>
      {Boolean(handover.refusalReason) && <Text selectable>{handover.refusalReason}</Text>}
      {handover.defectCount > 0 && <RepairProgress handover={handover} />}
      {handover.certificate ? (
        <PdfLink file={handover.certificate} />
      ) : (
        <Text variant="meta">{t("certificate.preparing")}</Text>
      )}
      {children}
    </Card>
  );
};

export default HandoverCard;
