import NotificationsScreen from "../../screens/notifications/NotificationsScreen.js";

export default [
  {
    name: "Notifications",
    path: "/notifications",
    component: NotificationsScreen,
    permission: "notification.view",
    menu: {
      section: "home",
      order: 110,
      icon: "notifications-outline",
      labelKey: "notifications.title",
      badge: "notifications",
    },
  },
];
