import { useRouter } from "../../context/RouterContext.js";
import PendingHandoverCard from "./PendingHandoverCard.js";

/** `items` come from `useUnsentHandovers`. */
const PendingHandoverList = ({ items }) => {
  const { openLink } = useRouter();
  return items.map((item) => (
    <PendingHandoverCard
      key={item.id}
      item={item}
      onEdit={() => openLink(`/units/${item.body.unitId}/handover`)}
    />
  ));
};

export default PendingHandoverList;
