import NotificationSettingsScreen from "../../screens/notifications/NotificationSettingsScreen.js";
import NotificationsScreen from "../../screens/notifications/NotificationsScreen.js";

export default [
  {
    name: "Notifications",
    path: "/notifications",
    getComponent: () => NotificationsScreen,
    permission: "notification.view",
    menu: {
      section: "home",
      order: 110,
      icon: "notifications-outline",
      labelKey: "notifications.title",
      badge: "notifications",
    },
  },
  {
    name: "NotificationSettings",
    path: "/admin/notifications",
    getComponent: () => NotificationSettingsScreen,
    permission: "admin.notifications",
    menu: {
      section: "admin",
      group: "oversight",
      order: 710,
      icon: "options-outline",
      labelKey: "notificationSettings.title",
      hintKey: "notificationSettings.menuHint",
    },
  },
];
