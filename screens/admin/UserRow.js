import { StyleSheet, View } from "react-native";
import Avatar from "../../components/common/Avatar.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getAccountStatus } from "../../rules/admin.js";
import { layout, spacing } from "../../styles/index.js";
import { formatRoleName, joinDetails, joinUnitCodes } from "../../utils/format.js";
import AccountStatusTag from "./AccountStatusTag.js";

const UserRow = ({ user, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card
      variant={user.active ? "raised" : "flat"}
      style={[layout.row, styles.card]}
      onPress={onPress}
    >
      <Avatar name={user.fullName} size={40} />
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <Text variant="strong" style={layout.fill}>
            {user.fullName}
          </Text>
          {getAccountStatus(user) !== "signedIn" && <AccountStatusTag user={user} />}
        </View>
        <Text variant="meta" numberOfLines={2}>
          {joinDetails(formatRoleName(t, user.roleKey, user.roleName), joinUnitCodes(user.units))}
        </Text>
        <Text variant="meta">{user.email}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });

export default UserRow;
