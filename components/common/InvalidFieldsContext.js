import { createContext } from "react";

/** A Set that holds the View of each Field with an error, or undefined outside a FormScreen. */
export const InvalidFieldsContext = createContext(undefined);
