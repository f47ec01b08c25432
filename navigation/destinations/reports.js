import ReportAppointmentsScreen from "../../screens/reports/ReportAppointmentsScreen.js";
import ReportCasesScreen from "../../screens/reports/ReportCasesScreen.js";
import ReportsScreen from "../../screens/reports/ReportsScreen.js";

export default [
  {
    name: "Reports",
    path: "/admin/reports",
    getComponent: () => ReportsScreen,
    permission: "report.view",
    menu: {
      section: "admin",
      group: "oversight",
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
    getComponent: () => ReportCasesScreen,
    permission: "report.view",
  },
  {
    name: "ReportAppointments",
    path: "/admin/reports/appointments",
    getComponent: () => ReportAppointmentsScreen,
    permission: "report.view",
  },
];
