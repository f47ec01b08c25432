import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import Toggle from "../../components/common/Toggle.js";
import Touchable from "../../components/common/Touchable.js";
import Icon from "../../components/icons/Icon.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { NOTIFICATION_CHANNELS } from "../../rules/notifications.js";
import { isAdministratorRole } from "../../rules/permissions.js";
import { useSaveNotificationRule } from "../../services/queries/notifications.js";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import { formatRoleName, joinDetails } from "../../utils/format.js";

const formatChannels = (t, rule) => {
  const channels = NOTIFICATION_CHANNELS.filter((channel) => rule[channel]);
  if (channels.length === 0) return t("notificationSettings.noChannels");
  return joinDetails(...channels.map((channel) => t(`notificationChannels.${channel}`)));
};

const formatRecipients = (t, rule, roles) => {
  const isRecipient = (role) => rule.recipientRoleIds.includes(role.id);
  const isDefault = roles.every((role) => isRecipient(role) === !isAdministratorRole(role));
  if (isDefault) return t("notificationSettings.everyoneInvolved");
  const names = roles
    .filter(isRecipient)
    .map((role) => formatRoleName(t, role.systemKey, role.name));
  return names.join(", ") || t("notificationSettings.noRoles");
};

const RuleCard = ({ rule, roles, onEdit }) => {
  const { t } = useTranslation();
  const saveRule = useSaveNotificationRule(rule.event);
  const name = t(`notificationEvents.${rule.event}`);
  const isEnabled = saveRule.isPending ? saveRule.variables.enabled : rule.enabled;

  return (
    <Card variant={isEnabled ? "raised" : "flat"} style={[layout.row, styles.card]}>
      <Touchable style={[layout.fill, layout.tightRow, styles.summary]} onPress={onEdit}>
        <View style={layout.fill}>
          <Text variant="strong">{name}</Text>
          <Text variant="meta">
            {isEnabled ? formatChannels(t, rule) : t("notificationSettings.off")}
          </Text>
          {isEnabled && <Text variant="meta">{formatRecipients(t, rule, roles)}</Text>}
        </View>
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      </Touchable>
      <Toggle label={name} value={isEnabled} onChange={(enabled) => saveRule.mutate({ enabled })} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: {
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
});

export default RuleCard;
