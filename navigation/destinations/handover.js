import { CHECKLIST_PERMISSIONS, HANDOVER_READ_PERMISSIONS } from "../../rules/permissions.js";
import ChecklistScreen from "../../screens/handover/ChecklistScreen.js";
import HandoverScreen from "../../screens/handover/HandoverScreen.js";
import WalkScreen from "../../screens/handover/WalkScreen.js";

export default [
  {
    name: "HandoverWalk",
    path: "/units/:unitId/handover",
    getComponent: () => WalkScreen,
    permission: "handover.manage",
  },
  {
    name: "Handover",
    path: "/handovers/:handoverId",
    getComponent: () => HandoverScreen,
    permission: HANDOVER_READ_PERMISSIONS,
  },
  {
    name: "HandoverChecklist",
    path: "/projects/:projectId/checklist",
    getComponent: () => ChecklistScreen,
    permission: CHECKLIST_PERMISSIONS,
  },
];
