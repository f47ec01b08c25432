import { StyleSheet, View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useOpenChat } from "../../hooks/useOpenChat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import IconButton from "../common/IconButton.js";
import Text from "../common/Text.js";

/** Tells staff whose case or appointment `record` is, and leads to their chat and their unit. */
const ClientRow = ({ record: { clientId, clientName, unitId, unitCode, projectName } }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const { openLink } = useRouter();
  const { openContact, isOpening } = useOpenChat();
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text variant="cardTitle">{clientName}</Text>
        <Text variant="meta">{joinDetails(unitCode, projectName)}</Text>
      </View>
      {hasPermission("chat.use") && clientId !== user.id && (
        <IconButton
          icon="chatbubble-outline"
          label={t("chat.writeTo", { name: clientName })}
          disabled={isOpening}
          onPress={() => openContact(clientId)}
        />
      )}
      <IconButton
        icon="home-outline"
        label={t("chat.openUnit", { code: unitCode })}
        onPress={() => openLink(`/units/${unitId}`)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
});

export default ClientRow;
