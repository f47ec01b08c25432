module.exports = {
  name: "Lintel",
  slug: "lintel",
  scheme: "lintel",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icons/icon.png",
  android: {
    adaptiveIcon: { foregroundImage: "./assets/icons/foreground.png", backgroundColor: "#1B2529" },
  },
  web: { output: "single", themeColor: "#1B2529" },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-calendar",
      {
        calendarPermission:
          "Lintel adds your appointments to your calendar, and moves or removes them when they change.",
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/icons/notification.png", color: "#2F6F6B", defaultChannel: "default" },
    ],
    "expo-secure-store",
    "expo-image-picker",
    "expo-video",
    "expo-localization",
  ],
};
