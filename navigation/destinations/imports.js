import ImportScreen from "../../screens/imports/ImportScreen.js";

export default [
  {
    name: "Import",
    path: "/admin/import",
    component: ImportScreen,
    permission: "admin.imports",
    menu: {
      section: "admin",
      order: 215,
      icon: "cloud-upload-outline",
      labelKey: "imports.title",
      hintKey: "imports.menuHint",
    },
  },
];
