import { useSearch } from "../../hooks/useSearch.js";
import { useClients } from "../../services/queries/users.js";
import RecordField from "./RecordField.js";

const describeClient = (client) => ({ label: client.fullName, detail: client.email });

/** Picks active clients in the user's reach. */
const ClientField = (props) => {
  const search = useSearch();
  const query = useClients({ q: search.q });
  return <RecordField query={query} search={search} describeRecord={describeClient} {...props} />;
};

export default ClientField;
