import { PHASE_EDIT_PERMISSIONS, PHASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import MyProjectScreen from "../../screens/projects/MyProjectScreen.js";
import PhaseEditScreen from "../../screens/projects/PhaseEditScreen.js";
import PhasePlanScreen from "../../screens/projects/PhasePlanScreen.js";
import PhaseScreen from "../../screens/projects/PhaseScreen.js";

export default [
  {
    name: "MyProject",
    path: "/projects",
    getComponent: () => MyProjectScreen,
    permission: "project.view",
    menu: {
      section: "home",
      order: 40,
      icon: "business-outline",
      labelKey: "projects.myProject",
      staffLabelKey: "projects.title",
      badge: "projects",
      tabFor: ["client"],
      detailPaths: ["/phases", "/handovers"],
    },
  },
  {
    name: "PhasePlan",
    path: "/projects/:projectId/phases",
    getComponent: () => PhasePlanScreen,
    permission: PHASE_EDIT_PERMISSIONS,
  },
  {
    name: "Phase",
    path: "/phases/:phaseId",
    getComponent: () => PhaseScreen,
    permission: PHASE_READ_PERMISSIONS,
  },
  {
    name: "PhaseEdit",
    path: "/phases/:phaseId/edit",
    getComponent: () => PhaseEditScreen,
    permission: PHASE_EDIT_PERMISSIONS,
  },
];
