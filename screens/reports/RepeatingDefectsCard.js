import { StyleSheet, View } from "react-native";
import Tag from "../../components/common/Tag.js";
import Text from "../../components/common/Text.js";
import Touchable from "../../components/common/Touchable.js";
import Icon from "../../components/icons/Icon.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, sizes } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import ExpandableRows from "./ExpandableRows.js";
import ReportCard from "./ReportCard.js";

const RepeatingDefectsCard = ({ defects, onOpenCases }) => {
  const { t } = useTranslation();

  const renderDefect = ({ projectId, projectName, category, location, unitCount }) => (
    <Touchable
      key={`${projectId}/${category}/${location}`}
      onPress={() => onOpenCases({ projectId, category, location })}
      style={[layout.tightRow, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="strong">
          {joinDetails(t(`caseCategories.${category}`), t(`caseLocations.${location}`))}
        </Text>
        <Text variant="meta">{projectName}</Text>
      </View>
      <Tag tone="warning" label={t("reports.units", { count: unitCount })} />
      <Icon name="chevron-forward" size={18} color={colors.ink} />
    </Touchable>
  );

  return (
    <ReportCard
      title={t("reports.repeatingDefects")}
      isEmpty={defects.length === 0}
      emptyMessage={t("reports.noRepeatingDefects")}
    >
      <ExpandableRows rows={defects} collapsedCount={3}>
        {(visibleDefects) => visibleDefects.map(renderDefect)}
      </ExpandableRows>
    </ReportCard>
  );
};

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });

export default RepeatingDefectsCard;
