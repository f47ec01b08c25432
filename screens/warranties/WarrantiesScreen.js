import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState.js";
import SplitView from "../../components/layout/SplitView.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useProjectSelection } from "../../hooks/useProjectSelection.js";
import OwnWarranties from "./OwnWarranties.js";
import UnitWarranties from "./UnitWarranties.js";
import WarrantyUnitList from "./WarrantyUnitList.js";

const StaffWarranties = ({ params, setParams }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const selection = useProjectSelection({ params, setParams });
  const { unitId } = params;
  const detail = unitId && <UnitWarranties key={unitId} unitId={unitId} />;
  if (detail && !isWide) return detail;
  return (
    <SplitView
      detail={detail}
      placeholder={
        <EmptyState icon="shield-checkmark-outline" title={t("warranties.chooseUnit")} />
      }
    >
      <WarrantyUnitList selection={selection} selectedUnitId={unitId} />
    </SplitView>
  );
};

const WarrantiesScreen = ({ params, setParams }) =>
  useSession().isStaff ? (
    <StaffWarranties params={params} setParams={setParams} />
  ) : (
    <OwnWarranties firstUnitId={params.unitId} />
  );

export default WarrantiesScreen;
