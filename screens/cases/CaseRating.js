import { useState } from "react";
import RatingStars from "../../components/cases/RatingStars.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useRateCase } from "../../services/queries/cases.js";
import { colors, layout } from "../../styles/index.js";
import { showToast } from "../../utils/toasts.js";

/** Shows the rating of a closed case, or asks an owner for it. */
const CaseRating = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const rateCase = useRateCase(caseRecord.id);
  const [rating, setRating] = useState(0);

  if (caseRecord.rating) {
    return (
      <Card variant="flat" style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {t("caseOutcome.rating")}
        </Text>
        <RatingStars value={caseRecord.rating} />
      </Card>
    );
  }
  if (caseRecord.status !== "closed" || !user.unitIds.includes(caseRecord.unitId)) return null;

  const handleSend = () =>
    rateCase.mutate(rating, { onSuccess: () => showToast(t("caseOutcome.thanks")) });

  return (
    <Card>
      <Text variant="cardTitle" style={layout.centerText}>
        {t("caseOutcome.ratingQuestion")}
      </Text>
      <Text color={colors.muted} style={layout.centerText}>
        {t("caseOutcome.ratingHint")}
      </Text>
      <RatingStars value={rating} onChange={setRating} />
      <Button
        title={t("caseOutcome.sendRating")}
        disabled={rating === 0}
        loading={rateCase.isPending}
        onPress={handleSend}
      />
    </Card>
  );
};

export default CaseRating;
