import { useUnsentItems } from "../../context/SyncContext.js";
import { NEW_CASE_QUEUE_KEY } from "../../services/queries/cases.js";
import CaseScreen from "./CaseScreen.js";

/** The case beside a list. It renders nothing while the case is in the outbox. */
const CasePane = ({ caseId }) => {
  const isUnsent = useUnsentItems(NEW_CASE_QUEUE_KEY).some(({ id }) => id === caseId);
  return !isUnsent && <CaseScreen key={caseId} params={{ caseId }} />;
};

export default CasePane;
