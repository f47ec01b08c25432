import { View } from "react-native";
import CaseStatusTag from "../../components/cases/CaseStatusTag.js";
import DueText from "../../components/cases/DueText.js";
import UrgentTag from "../../components/cases/UrgentTag.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import AttachmentList from "../../components/files/AttachmentList.js";
import WarrantyStandingTag from "../../components/warranties/WarrantyStandingTag.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";

const CaseSummary = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { type, unitCode, location, category, warrantyComponent } = caseRecord;
  return (
    <Card>
      <View style={layout.wrapRow}>
        <UrgentTag caseRecord={caseRecord} />
        <CaseStatusTag status={caseRecord.status} />
        <WarrantyStandingTag standing={caseRecord.warrantyStanding} />
        <View style={layout.fill} />
        <DueText caseRecord={caseRecord} />
      </View>
      <View>
        <Text variant="title" selectable>
          {caseRecord.title}
        </Text>
        <Text variant="meta">
          {joinDetails(
            t(`caseTypes.${type}`),
            unitCode,
            location && t(`caseLocations.${location}`),
            category && t(`caseCategories.${category}`),
          )}
        </Text>
        {Boolean(warrantyComponent) && (
          <Text variant="meta">
            {t("warranties.caseComponent", { component: warrantyComponent })}
          </Text>
        )}
      </View>
      <Text selectable>{caseRecord.description}</Text>
      <AttachmentList attachments={caseRecord.attachments} />
    </Card>
  );
};

export default CaseSummary;
