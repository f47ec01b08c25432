import Card from "../../components/common/Card.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Grid from "../../components/layout/Grid.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import WarrantyCard from "../../components/warranties/WarrantyCard.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import { useWarranties } from "../../services/queries/warranties.js";
import { joinDetails } from "../../utils/format.js";

const UnitSection = ({ unit, items }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  useMarkLinkRead(`/warranties?unitId=${unit.id}`);
  return (
    <>
      <SectionLabel>{joinDetails(unit.projectName, unit.code)}</SectionLabel>
      {items.length > 0 ? (
        <Grid columnCount={isWide ? 2 : 1}>
          {items.map((item) => (
            <WarrantyCard key={item.id} item={item} />
          ))}
        </Grid>
      ) : (
        <Card variant="flat">
          <EmptyState
            icon="shield-checkmark-outline"
            title={t("warranties.emptyTitle")}
            message={t("warranties.emptyClientMessage")}
          />
        </Card>
      )}
    </>
  );
};

/** A client's items by unit. The unit `firstUnitId` is listed first. */
const OwnWarranties = ({ firstUnitId }) => {
  const { t } = useTranslation();
  const { units } = useSession().user;
  const orderedUnits = [
    ...units.filter((unit) => unit.id === firstUnitId),
    ...units.filter((unit) => unit.id !== firstUnitId),
  ];

  const renderUnits = (items) =>
    orderedUnits.map((unit) => (
      <UnitSection
        key={unit.id}
        unit={unit}
        items={items.filter((item) => item.unitId === unit.id)}
      />
    ));

  return (
    <ScrollScreen title={t("warranties.title")} query={useWarranties()}>
      {(items) => (units.length > 0 ? renderUnits(items) : <NoProjects />)}
    </ScrollScreen>
  );
};

export default OwnWarranties;
