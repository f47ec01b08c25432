import { formatStoredWords } from "./searchText.js";

/** Registers the SQL functions that the triggers and the searches call. */
export const registerFunctions = (connection) => {
  let rowPredicate = null;
  connection.function("formatStoredWords", { deterministic: true }, formatStoredWords);
  connection.function("testRow", (value) => Number(rowPredicate(value)));

  return {
    /** Runs the synchronous `operation`, in whose queries `testRow(value)` calls `predicate`. */
    withRowPredicate(predicate, operation) {
      rowPredicate = predicate;
      try {
        return operation();
      } finally {
        rowPredicate = null;
      }
    },
  };
};
