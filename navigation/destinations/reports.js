import ReportCasesScreen from "../../screens/reports/ReportCasesScreen.js";
import ReportsScreen from "../../screens/reports/ReportsScreen.js";

export default [
  {
    name: "Reports",
    path: "/admin/reports",
    component: ReportsScreen,
    permission: "report.view",
    menu: {
      section: "admin",
      order: 700,
      icon: "bar-chart-outline",
      labelKey: "reports.title",
      hintKey: "reports.menuHint",
      isInRail: true,
    },
  },
  {
    name: "ReportCases",
    path: "/admin/reports/cases",
    component: ReportCasesScreen,
    permission: "report.view",
  },
];
