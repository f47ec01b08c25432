import ImportScreen from "../../screens/imports/ImportScreen.js";

export default [
  {
    name: "Import",
    path: "/admin/import",
    getComponent: () => ImportScreen,
    permission: "admin.imports",
    menu: {
      section: "admin",
      group: "projects",
      order: 310,
      icon: "cloud-upload-outline",
      labelKey: "imports.title",
      hintKey: "imports.menuHint",
    },
  },
];
