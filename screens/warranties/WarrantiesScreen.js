import SplitView from "../../components/layout/SplitView.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useProjectSelection } from "../../hooks/useProjectSelection.js";
import OwnWarranties from "./OwnWarranties.js";
import UnitWarranties from "./UnitWarranties.js";
import WarrantyUnitList from "./WarrantyUnitList.js";

const StaffWarranties = ({ params, setParams }) => {
  const isWide = useIsWide();
  const selection = useProjectSelection({
    params,
    setParams: ({ projectId }) => setParams({ projectId, unitId: undefined }),
  });
  const { unitId } = params;
  const detail = unitId && <UnitWarranties key={unitId} unitId={unitId} />;
  if (detail && !isWide) return detail;
  return (
    <SplitView detail={detail}>
      <WarrantyUnitList
        selection={selection}
        selectedUnitId={unitId}
        onSelect={(id) => setParams({ unitId: id })}
      />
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
