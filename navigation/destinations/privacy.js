import DeletionRequestsScreen from "../../screens/privacy/DeletionRequestsScreen.js";
import PrivacyScreen from "../../screens/privacy/PrivacyScreen.js";

export default [
  { name: "Privacy", path: "/profile/privacy", getComponent: () => PrivacyScreen },
  {
    name: "DeletionRequests",
    path: "/admin/deletion-requests",
    getComponent: () => DeletionRequestsScreen,
    permission: "admin.users",
    menu: {
      section: "admin",
      group: "oversight",
      order: 730,
      icon: "person-remove-outline",
      labelKey: "deletionRequests.title",
      hintKey: "deletionRequests.menuHint",
    },
  },
];
