import {
  WARRANTY_READ_PERMISSIONS,
  WARRANTY_TEMPLATE_PERMISSIONS,
} from "../../rules/permissions.js";
import WarrantiesScreen from "../../screens/warranties/WarrantiesScreen.js";
import WarrantyTemplateScreen from "../../screens/warranties/WarrantyTemplateScreen.js";

export default [
  {
    name: "Warranties",
    path: "/warranties",
    getComponent: () => WarrantiesScreen,
    permission: WARRANTY_READ_PERMISSIONS,
    menu: {
      section: "home",
      order: 70,
      icon: "shield-checkmark-outline",
      labelKey: "warranties.title",
      badge: "warranties",
    },
  },
  {
    name: "WarrantyTemplate",
    path: "/projects/:projectId/warranty-template",
    getComponent: () => WarrantyTemplateScreen,
    permission: WARRANTY_TEMPLATE_PERMISSIONS,
  },
];
