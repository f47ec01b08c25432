import { useTranslation } from "react-i18next";
import RecordLoader from "../../components/layout/RecordLoader.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useSession } from "../../context/SessionContext.js";
import { useOutboxItems } from "../../context/SyncContext.js";
import { CASE_TYPES } from "../../rules/cases.js";
import { useCase } from "../../services/queries/cases.js";
import CaseForm from "./CaseForm.js";

const BLANK_CASE = {
  type: "technical",
  title: "",
  description: "",
  location: null,
  category: null,
};

const buildInitialValues = (source, ownUnits) => {
  const { type, title, description, location, category, unitId } = { ...BLANK_CASE, ...source };
  const onlyUnit = ownUnits.length === 1 ? ownUnits[0] : null;
  return {
    type: CASE_TYPES.includes(type) ? type : BLANK_CASE.type,
    unit: ownUnits.find((unit) => unit.id === unitId) ?? onlyUnit,
    title,
    description,
    location,
    category,
    files: [],
  };
};

/** Starts from the link's params, from the case `copyOf`, or from the refused item `outboxId`. */
const NewCaseScreen = ({ params }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const originalQuery = useCase(params.copyOf);
  const refusedItem = useOutboxItems().find((item) => item.id === params.outboxId);

  if (user.units.length === 0 && !hasPermission("case.manage")) {
    return (
      <ScrollScreen title={t("cases.new")}>
        <NoProjects />
      </ScrollScreen>
    );
  }

  const getInitialValues = (originalCase) =>
    refusedItem
      ? { ...refusedItem.body, ...refusedItem.preview, files: refusedItem.files }
      : buildInitialValues(originalCase ?? params, user.units);

  return (
    <RecordLoader title={t("cases.new")} query={originalQuery}>
      {(originalCase) => <CaseForm initialValues={getInitialValues(originalCase)} />}
    </RecordLoader>
  );
};

export default NewCaseScreen;
