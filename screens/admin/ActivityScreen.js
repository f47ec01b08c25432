import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import ChipRow from "../../components/common/ChipRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import Text from "../../components/common/Text.js";
import FilterChip from "../../components/forms/FilterChip.js";
import Icon from "../../components/icons/Icon.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ACTIVITY_CATEGORIES } from "../../rules/activity.js";
import { useActivity } from "../../services/queries/admin.js";
import { layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import { buildEnumOptions } from "../../utils/lists.js";
import { describeActivity, listActivityDetails } from "./activityText.js";

const CATEGORY_ICONS = {
  users: "person-outline",
  roles: "lock-closed-outline",
  ownership: "key-outline",
  rules: "notifications-outline",
};

const ActivityCard = ({ entry }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Card variant="flat" style={styles.card}>
      <Icon name={CATEGORY_ICONS[entry.category]} />
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="strong">{describeActivity(t, entry)}</Text>
        {listActivityDetails(t, entry).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Text variant="meta">
          {joinDetails(entry.actorName ?? t("activity.serverOperator"), formatDateTime(entry.at))}
        </Text>
      </View>
    </Card>
  );
};

const ActivityScreen = ({ params: { category, subjectId }, setParams }) => {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t(subjectId ? "activity.history" : "activity.title")}
      query={useActivity({ category, subjectId })}
      rowGap={spacing.sm}
      header={
        !subjectId && (
          <ChipRow>
            <FilterChip
              label={t("common.type")}
              options={buildEnumOptions(t, "activity.categories", ACTIVITY_CATEGORIES)}
              value={category}
              onChange={(value) => setParams({ category: value })}
            />
          </ChipRow>
        )
      }
      renderItem={(entry) => <ActivityCard entry={entry} />}
      empty={
        <EmptyState
          icon="reader-outline"
          title={t("activity.emptyTitle")}
          message={t("activity.emptyMessage")}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ card: { flexDirection: "row", gap: spacing.md } });

export default ActivityScreen;
