import { useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import QueryState from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import WarrantyCard from "../../components/warranties/WarrantyCard.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { useUnit } from "../../services/queries/projects.js";
import { useWarranties } from "../../services/queries/warranties.js";
import { joinDetails, joinNames } from "../../utils/format.js";
import { WarrantyModal } from "./WarrantyModals.js";

/** One unit's items, as staff see and edit them. */
const UnitWarranties = ({ unitId }) => {
  const { t } = useTranslation();
  const canManage = useSession().hasPermission("warranty.manage");
  const unitQuery = useUnit(unitId);
  const itemsQuery = useWarranties(unitId);
  const [editedItem, setEditedItem] = useState(null);
  const unit = unitQuery.data;
  useMarkLinkRead(`/warranties?unitId=${unitId}`);

  const renderItem = (item) => (
    <WarrantyCard key={item.id} item={item} onEdit={canManage ? () => setEditedItem(item) : null} />
  );

  const emptyState = (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t("warranties.emptyTitle")}
      message={t(
        unit?.deliveredAt
          ? "warranties.emptyDeliveredMessage"
          : "warranties.emptyUndeliveredMessage",
      )}
    />
  );

  const handleAdd = () => setEditedItem({ unitId, startDate: unit.deliveredAt });

  return (
    <>
      <ScrollScreen
        title={joinDetails(t("warranties.title"), unit?.code)}
        subtitle={unit && joinDetails(unit.projectName, joinNames(unit.owners))}
        query={unitQuery}
        primaryAction={
          canManage && unit && <Button title={t("warranties.add")} icon="add" onPress={handleAdd} />
        }
      >
        {() => (
          <QueryState query={itemsQuery}>
            {(items) => (items.length > 0 ? items.map(renderItem) : emptyState)}
          </QueryState>
        )}
      </ScrollScreen>
      {editedItem && <WarrantyModal item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
};

export default UnitWarranties;
