import { Fragment, useState } from "react";
import Banner from "../../components/common/Banner.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Columns from "../../components/layout/Columns.js";
import QueryState from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { useNotificationRules } from "../../services/queries/notifications.js";
import { useRoles } from "../../services/queries/users.js";
import RuleCard from "./RuleCard.js";
import RuleModal from "./RuleModal.js";

/** Returns undefined for an event that only a newer server knows. */
const getSection = ({ event }) => {
  const { badge, isReminder } = NOTIFICATION_EVENTS[event] ?? {};
  if (isReminder) return "reminders";
  return badge === "news" ? "projects" : badge;
};

const RuleSections = ({ rules, roles }) => {
  const { t } = useTranslation();
  const [editedRule, setEditedRule] = useState(null);

  const renderSection = (section) => (
    <Fragment key={section}>
      <SectionLabel>{t(`notificationSections.${section}`)}</SectionLabel>
      {rules
        .filter((rule) => getSection(rule) === section)
        .map((rule) => (
          <RuleCard key={rule.event} rule={rule} roles={roles} onEdit={() => setEditedRule(rule)} />
        ))}
    </Fragment>
  );

  return (
    <>
      <Columns>
        <>{["cases", "appointments"].map(renderSection)}</>
        <>{["chat", "projects", "reminders"].map(renderSection)}</>
      </Columns>
      {editedRule && (
        <RuleModal rule={editedRule} roles={roles} onClose={() => setEditedRule(null)} />
      )}
    </>
  );
};

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const rulesQuery = useNotificationRules();
  const rolesQuery = useRoles();
  return (
    <ScrollScreen isFullWidth title={t("notificationSettings.title")} query={rulesQuery}>
      {({ items, hasPushGateway }) => (
        <>
          {!hasPushGateway && (
            <Banner
              title={t("notificationSettings.noGatewayTitle")}
              message={t("notificationSettings.noGatewayMessage")}
            />
          )}
          <QueryState query={rolesQuery}>
            {(roles) => <RuleSections rules={items} roles={roles} />}
          </QueryState>
        </>
      )}
    </ScrollScreen>
  );
};

export default NotificationSettingsScreen;
