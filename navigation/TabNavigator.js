import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BackButtonContext } from "../components/layout/BackButtonContext.js";
import { useIsWide } from "../hooks/useIsWide.js";
import BottomBar from "./BottomBar.js";
import { DESTINATIONS } from "./destinations/index.js";
import DestinationScreen from "./DestinationScreen.js";

const Tab = createBottomTabNavigator();
const MENU_DESTINATIONS = DESTINATIONS.filter((destination) => destination.menu);

/** Registers every menu destination, so a screen survives a change of width or permissions. */
const TabNavigator = () => {
  const isWide = useIsWide();
  return (
    <BackButtonContext value={false}>
      <Tab.Navigator
        initialRouteName="Home"
        backBehavior={isWide ? "fullHistory" : "initialRoute"}
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => !isWide && <BottomBar activeName={state.routes[state.index].name} />}
      >
        {MENU_DESTINATIONS.map(({ name }) => (
          <Tab.Screen key={name} name={name} component={DestinationScreen} />
        ))}
      </Tab.Navigator>
    </BackButtonContext>
  );
};

export default TabNavigator;
