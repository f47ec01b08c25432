import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useWalkDraft } from "../../hooks/useWalkDraft.js";
import { listDefects } from "../../rules/handover.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import Tag from "../common/Tag.js";
import Text from "../common/Text.js";
import OutboxStatus from "../sync/OutboxStatus.js";

/** A signed walk in the outbox. Editing a refused one restores its draft, then calls `onEdit`. */
const PendingHandoverCard = ({ item, onEdit }) => {
  const { t } = useTranslation();
  const walk = item.preview;
  const { draft, saveDraft } = useWalkDraft(walk.unit.id);
  // Discarding the item deletes its photos, so that is not offered while a draft shares them.
  const isBeingCorrected = item.status === "refused" && draft !== null;

  const handleEdit = () => {
    saveDraft(walk);
    onEdit?.();
  };

  return (
    <Card style={layout.tightStack}>
      <View style={layout.tightRow}>
        <Text variant="cardTitle" style={layout.fill}>
          {t("handover.signedTitle", { unitCode: walk.unit.code })}
        </Text>
        <Tag label={t("sync.pending")} tone="warning" />
      </View>
      <Text>
        {joinDetails(
          t(`handoverOutcomes.${walk.outcome}`),
          t("handover.defectCount", { count: listDefects(walk).length }),
        )}
      </Text>
      {isBeingCorrected ? (
        <Button title={t("handover.resume")} onPress={onEdit} />
      ) : (
        <OutboxStatus item={item} onEdit={handleEdit} />
      )}
    </Card>
  );
};

export default PendingHandoverCard;
