import { createContext } from "react";

/** The function that Enter calls in a single-line TextField, or undefined. */
export const SubmitContext = createContext(undefined);
