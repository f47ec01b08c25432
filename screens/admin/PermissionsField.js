import { View } from "react-native";
import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import Text from "../../components/common/Text.js";
import Columns from "../../components/layout/Columns.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canGrantPermissions, PERMISSION_GROUPS } from "../../rules/permissions.js";
import { toggleItem } from "../../utils/lists.js";

/** A checkbox per permission, by group. Those that the signed-in user cannot grant are disabled. */
const PermissionsField = ({ value, onChange, disabled }) => {
  const { t } = useTranslation();
  const heldPermissions = useSession().permissions;

  const renderGroup = ([group, permissions]) => (
    <Card key={group} role="group" aria-label={t(`permissionGroups.${group}.title`)}>
      <View>
        <Text variant="cardTitle">{t(`permissionGroups.${group}.title`)}</Text>
        <Text variant="meta">{t(`permissionGroups.${group}.hint`)}</Text>
      </View>
      <View>
        {permissions.map((permission) => (
          <CheckRow
            key={permission}
            label={t(`permissions.${permission}`)}
            value={value.includes(permission)}
            disabled={disabled || !canGrantPermissions(heldPermissions, [permission])}
            onChange={() => onChange(toggleItem(value, permission))}
          />
        ))}
      </View>
    </Card>
  );

  return <Columns>{Object.entries(PERMISSION_GROUPS).map(renderGroup)}</Columns>;
};

export default PermissionsField;
