import { View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import Card from "../common/Card.js";
import Tag from "../common/Tag.js";
import Text from "../common/Text.js";
import OutboxStatus from "../sync/OutboxStatus.js";

const PendingCaseCard = ({ item }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return (
    <Card style={layout.tightStack}>
      <View style={layout.tightRow}>
        <Text variant="meta" style={layout.fill}>
          {item.preview.unit.code}
        </Text>
        <Tag label={t("sync.pending")} tone="warning" />
      </View>
      <Text variant="cardTitle">{item.body.title}</Text>
      {/* The key stops a recycled row from handing its open sheet to another item. */}
      <OutboxStatus
        key={item.id}
        item={item}
        onEdit={() => openLink(`/cases/new?outboxId=${item.id}`)}
      />
    </Card>
  );
};

export default PendingCaseCard;
