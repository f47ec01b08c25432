import { MANUAL_READ_PERMISSIONS } from "../../rules/permissions.js";
import DocumentScreen from "../../screens/manuals/DocumentScreen.js";
import ManualsScreen from "../../screens/manuals/ManualsScreen.js";

export default [
  {
    name: "Manuals",
    path: "/manuals",
    getComponent: () => ManualsScreen,
    permission: MANUAL_READ_PERMISSIONS,
    menu: { section: "home", order: 90, icon: "book-outline", labelKey: "manuals.title" },
  },
  { name: "Document", path: "/documents/:fileKey", getComponent: () => DocumentScreen },
];
