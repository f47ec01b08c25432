import { View } from "react-native";
import Avatar from "../../components/common/Avatar.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import RowCard from "../../components/common/RowCard.js";
import Text from "../../components/common/Text.js";
import LanguageField from "../../components/forms/LanguageField.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import ConfirmModal from "../../components/modals/ConfirmModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useOutboxItems } from "../../context/SyncContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useChangeLanguage, useSignOut } from "../../services/queries/account.js";
import { layout } from "../../styles/index.js";
import { formatRoleName, joinDetails } from "../../utils/format.js";
import BiometricLockCard from "./BiometricLockCard.js";

const ProfileScreen = () => {
  const { t, i18n } = useTranslation();
  const { user } = useSession();
  const { openLink } = useRouter();
  const changeLanguage = useChangeLanguage();
  const signOut = useSignOut();
  const signOutModal = useModal();
  const unsentCount = useOutboxItems().filter((item) => item.status !== "sent").length;

  return (
    <ScrollScreen title={t("profile.title")} hasHero>
      <Card>
        <View style={layout.row}>
          <Avatar name={user.fullName} size={56} />
          <View style={layout.fill}>
            <Text variant="cardTitle">{user.fullName}</Text>
            <Text variant="meta">{user.email}</Text>
          </View>
        </View>
        <DetailRow label={t("users.role")} value={formatRoleName(t, user.roleKey, user.roleName)} />
        {user.repName && <DetailRow label={t("profile.representative")} value={user.repName} />}
        {user.units.map((unit) => (
          <DetailRow
            key={unit.id}
            label={t("projects.unit")}
            value={joinDetails(unit.code, unit.projectName)}
          />
        ))}
      </Card>
      <Card>
        <LanguageField
          label={t("profile.language")}
          hint={t("profile.languageHint")}
          value={i18n.language}
          onChange={changeLanguage.mutate}
        />
      </Card>
      <BiometricLockCard />
      {!user.isStaff && (
        <RowCard
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          subtitle={t("privacy.menuHint")}
          onPress={() => openLink("/profile/privacy")}
        />
      )}
      <Button
        title={t("profile.signOut")}
        icon="log-out-outline"
        variant="danger"
        onPress={signOutModal.open}
      />
      <ConfirmModal
        visible={signOutModal.visible}
        title={t("profile.signOutTitle")}
        message={
          unsentCount > 0
            ? t("profile.signOutUnsent", { count: unsentCount })
            : t("profile.signOutMessage")
        }
        confirmTitle={t("profile.signOut")}
        variant="danger"
        onConfirm={signOut}
        onClose={signOutModal.close}
      />
    </ScrollScreen>
  );
};

export default ProfileScreen;
