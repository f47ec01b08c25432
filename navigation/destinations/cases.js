import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import CaseQueueScreen from "../../screens/cases/CaseQueueScreen.js";
import CaseScreen from "../../screens/cases/CaseScreen.js";
import CasesScreen from "../../screens/cases/CasesScreen.js";
import NewCaseScreen from "../../screens/cases/NewCaseScreen.js";

export default [
  {
    name: "CaseQueue",
    path: "/queue",
    getComponent: () => CaseQueueScreen,
    permission: "case.manage",
    menu: {
      section: "work",
      order: 10,
      icon: "file-tray-full-outline",
      labelKey: "caseQueue.title",
      badge: "cases",
      tabFor: ["staff"],
    },
  },
  {
    name: "Cases",
    path: "/cases",
    getComponent: () => CasesScreen,
    permission: "case.create",
    menu: {
      section: "home",
      order: 60,
      icon: "construct-outline",
      labelKey: "cases.title",
      badge: "cases",
      tabFor: ["client"],
    },
  },
  {
    name: "NewCase",
    path: "/cases/new",
    getComponent: () => NewCaseScreen,
    permission: CASE_READ_PERMISSIONS,
  },
  {
    name: "Case",
    path: "/cases/:caseId",
    getComponent: () => CaseScreen,
    permission: CASE_READ_PERMISSIONS,
  },
];
