import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import EmptyState from "../common/EmptyState.js";
import MenuLinkButton from "../layout/MenuLinkButton.js";

/** The empty state of a list of units. Its children are further actions. */
const NoUnits = ({ children }) => {
  const { t } = useTranslation();
  const canAddUnits = useSession().hasPermission("admin.projects");
  return (
    <EmptyState
      icon="key-outline"
      title={t("adminProjects.noUnits")}
      message={t(canAddUnits ? "adminProjects.noUnitsHint" : "units.emptyMessage")}
    >
      {children}
      <MenuLinkButton name="Import" />
    </EmptyState>
  );
};

export default NoUnits;
