import { canReadPhasePhoto } from "./phasePhotos.js";
import { phaseRoutes } from "./phaseRoutes.js";
import { projectRoutes } from "./projectRoutes.js";

export default {
  routes: [...projectRoutes, ...phaseRoutes],
  fileOwners: { phasePhoto: canReadPhasePhoto },
};
