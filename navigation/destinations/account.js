import ProfileScreen from "../../screens/account/ProfileScreen.js";
import HomeScreen from "../../screens/home/HomeScreen.js";

export default [
  {
    name: "Home",
    path: "/",
    getComponent: () => HomeScreen,
    menu: { order: 0, icon: "home-outline", labelKey: "home.title", tabFor: ["client", "staff"] },
  },
  {
    name: "Profile",
    path: "/profile",
    getComponent: () => ProfileScreen,
    menu: { order: 900, icon: "person-circle-outline", labelKey: "profile.title" },
  },
];
