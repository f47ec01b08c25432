import RecordLoader from "../../components/layout/RecordLoader.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useSession } from "../../context/SessionContext.js";
import { useOutboxItems } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_TYPES } from "../../rules/cases.js";
import { useCase } from "../../services/queries/cases.js";
import { useUnit } from "../../services/queries/projects.js";
import { getCaseDraftName } from "./caseDraft.js";
import CaseForm from "./CaseForm.js";

const BLANK_CASE = {
  type: "technical",
  title: "",
  description: "",
  location: null,
  category: null,
  warrantyItemId: null,
};

const buildInitialValues = (source, units) => {
  const { type, title, description, location, category, unitId, warrantyItemId } = {
    ...BLANK_CASE,
    ...source,
  };
  const onlyUnit = units.length === 1 ? units[0] : null;
  const unit = units.find(({ id }) => id === unitId) ?? onlyUnit;
  return {
    type: CASE_TYPES.includes(type) ? type : BLANK_CASE.type,
    unit,
    clientId: unit?.ownerIds?.[0],
    title,
    description,
    location,
    category,
    warrantyItemId,
    files: [],
  };
};

/** A request that names a warranty item began as a technical issue, and is edited as one. */
const restoreTechnicalType = (values) =>
  values.warrantyItemId ? { ...values, type: "technical" } : values;

/** Starts from the link's params, from the case `copyOf`, or from the refused item `outboxId`. */
const NewCaseScreen = ({ params }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const originalQuery = useCase(params.copyOf);
  const unitQuery = useUnit(hasPermission("case.manage") ? params.unitId : undefined);
  const refusedItem = useOutboxItems().find((item) => item.id === params.outboxId);

  if (user.units.length === 0 && !hasPermission("case.manage")) {
    return (
      <ScrollScreen title={t("cases.new")}>
        <NoProjects />
      </ScrollScreen>
    );
  }

  const initialValues = refusedItem
    ? { ...refusedItem.body, ...refusedItem.preview, files: refusedItem.files }
    : buildInitialValues(
        originalQuery.data ?? params,
        unitQuery.data ? [unitQuery.data] : user.units,
      );

  return (
    <RecordLoader title={t("cases.new")} query={params.copyOf ? originalQuery : unitQuery}>
      {() => (
        <CaseForm
          draftName={getCaseDraftName(params)}
          initialValues={restoreTechnicalType(initialValues)}
        />
      )}
    </RecordLoader>
  );
};

export default NewCaseScreen;
