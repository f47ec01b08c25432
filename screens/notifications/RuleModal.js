import { View } from "react-native";
import CheckRow from "../../components/common/CheckRow.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  NOTIFICATION_CHANNELS,
  NOTIFICATION_EVENTS,
  notificationRuleSchema,
} from "../../rules/notifications.js";
import { isAdministratorRole } from "../../rules/permissions.js";
import { useSaveNotificationRule } from "../../services/queries/notifications.js";
import { formatRoleName } from "../../utils/format.js";
import { toggleItem } from "../../utils/lists.js";

/** Edits the channels and the recipient roles of `rule`. */
const RuleModal = ({ rule, roles, onClose }) => {
  const { t } = useTranslation();
  const { event, inApp, push, email, recipientRoleIds } = rule;
  const saveRule = useSaveNotificationRule(event);
  const form = useForm({
    schema: notificationRuleSchema,
    initialValues: { inApp, push, email, recipientRoleIds },
    onSubmit: (input) => saveRule.mutateAsync(input),
  });
  const recipientField = form.getField("recipientRoleIds");
  const selectableRoles = NOTIFICATION_EVENTS[event].isPrivate
    ? roles.filter((role) => !isAdministratorRole(role))
    : roles;

  return (
    <FormModal form={form} title={t(`notificationEvents.${event}`)} onClose={onClose}>
      <View>
        <SectionLabel>{t("notificationSettings.channels")}</SectionLabel>
        {NOTIFICATION_CHANNELS.map((channel) => (
          <CheckRow
            key={channel}
            label={t(`notificationChannels.${channel}`)}
            detail={t(`notificationChannelHints.${channel}`)}
            {...form.getField(channel)}
          />
        ))}
      </View>
      <View>
        <SectionLabel>{t("notificationSettings.recipients")}</SectionLabel>
        <Text variant="meta">{t("notificationSettings.recipientsHint")}</Text>
        {selectableRoles.map((role) => (
          <CheckRow
            key={role.id}
            label={formatRoleName(t, role.systemKey, role.name)}
            detail={isAdministratorRole(role) && t("notificationSettings.administratorHint")}
            value={recipientField.value.includes(role.id)}
            onChange={() => recipientField.onChange(toggleItem(recipientField.value, role.id))}
          />
        ))}
      </View>
    </FormModal>
  );
};

export default RuleModal;
