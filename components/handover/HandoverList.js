import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";
import HandoverCard from "./HandoverCard.js";

const HandoverList = ({ handovers }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return handovers.map((handover) => (
    <HandoverCard key={handover.id} handover={handover}>
      <Button
        title={t("handover.open")}
        variant="secondary"
        onPress={() => openLink(`/handovers/${handover.id}`)}
      />
    </HandoverCard>
  ));
};

export default HandoverList;
