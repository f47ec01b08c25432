import { Eta } from "eta";
import { PALETTE } from "../../rules/palette.js";

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** Renders `<name>.eta`. Eta escapes every `<%= %>` interpolation. */
export const renderTemplate = (name, data) => eta.render(name, { ...data, colors: PALETTE });
