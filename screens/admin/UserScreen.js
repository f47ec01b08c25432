import { View } from "react-native";
import ChatButton from "../../components/chat/ChatButton.js";
import Avatar from "../../components/common/Avatar.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getAccountStatus } from "../../rules/admin.js";
import { canGrantPermissions } from "../../rules/permissions.js";
import { useRoles, useUser } from "../../services/queries/users.js";
import { colors, layout } from "../../styles/index.js";
import { formatRoleName } from "../../utils/format.js";
import AccountStatusTag from "./AccountStatusTag.js";
import ActivationButton from "./ActivationButton.js";
import AssignRepresentativeModal from "./AssignRepresentativeModal.js";
import HistoryCard from "./HistoryCard.js";
import InviteUserModal from "./InviteUserModal.js";
import WorkloadBanner from "./WorkloadBanner.js";

const UserCard = ({ user, isEditable }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  const inviteModal = useModal();
  const representativeModal = useModal();
  const isActiveClient = user.active && !user.isStaff;
  const details = [
    { label: t("users.role"), value: formatRoleName(t, user.roleKey, user.roleName) },
    { label: t("organization.department"), value: user.departmentName },
    { label: t("organization.position"), value: user.positionName },
    {
      label: t("users.representative"),
      value: user.repName ?? (!user.isStaff && t("common.none")),
    },
    { label: t("users.language"), value: user.language && t(`languages.${user.language}`) },
    { label: t("invitations.lastSent"), value: user.invitedAt && formatDate(user.invitedAt) },
  ].filter((detail) => detail.value);

  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <Avatar name={user.fullName} />
        <View style={layout.fill}>
          <View style={layout.wrapRow}>
            <Text variant="cardTitle" style={layout.shrink}>
              {user.fullName}
            </Text>
            <AccountStatusTag user={user} />
          </View>
          <Text selectable color={colors.muted}>
            {user.email}
          </Text>
        </View>
      </View>
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {!isEditable && (
        <Text variant="meta">
          {t(user.isAnonymized ? "errors.user_anonymized" : "users.notEditable")}
        </Text>
      )}
      {(isEditable || isActiveClient) && (
        <ButtonRow>
          {isEditable && user.active && (
            <Button
              title={t("invitations.send")}
              variant={getAccountStatus(user) === "notInvited" ? "primary" : "secondary"}
              onPress={inviteModal.open}
            />
          )}
          {isEditable && (
            <Button
              title={t("common.edit")}
              variant="secondary"
              onPress={() => openLink(`/admin/users/${user.id}/edit`)}
            />
          )}
          {isActiveClient && hasPermission("admin.assignments") && (
            <Button
              title={t("assignments.title")}
              variant="secondary"
              onPress={representativeModal.open}
            />
          )}
          {isActiveClient && <ChatButton userId={user.id} name={user.fullName} />}
        </ButtonRow>
      )}
      {representativeModal.visible && (
        <AssignRepresentativeModal
          title={user.fullName}
          clientIds={[user.id]}
          repUserId={user.repUserId}
          onClose={representativeModal.close}
        />
      )}
      {inviteModal.visible && <InviteUserModal user={user} onClose={inviteModal.close} />}
    </Card>
  );
};

const UserDetails = ({ user }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { permissions } = useSession();
  const role = useRoles().data?.find(({ id }) => id === user.roleId);
  const isEditable =
    !user.isAnonymized && (!role || canGrantPermissions(permissions, role.permissions));
  return (
    <>
      <UserCard user={user} isEditable={isEditable} />
      {isEditable && <WorkloadBanner user={user} />}
      {user.units.length > 0 && <SectionLabel>{t("projects.units")}</SectionLabel>}
      {user.units.map((unit) => (
        <RowCard
          key={unit.id}
          icon="key-outline"
          title={unit.code}
          subtitle={unit.projectName}
          onPress={() => openLink(`/units/${unit.id}`)}
        />
      ))}
      <HistoryCard subjectId={user.id} />
      {isEditable && <ActivationButton user={user} />}
    </>
  );
};

const UserScreen = ({ params }) => {
  const { t } = useTranslation();
  return (
    <ScrollScreen hasHero title={t("users.user")} query={useUser(params.userId)}>
      {(user) => <UserDetails user={user} />}
    </ScrollScreen>
  );
};

export default UserScreen;
