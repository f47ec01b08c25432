import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../context/DeviceContext.js";
import { RouterContext } from "../context/RouterContext.js";
import { useSession } from "../context/SessionContext.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { layout } from "../styles/index.js";
import BackgroundSync from "./BackgroundSync.js";
import { DESTINATIONS } from "./destinations/index.js";
import DestinationScreen from "./DestinationScreen.js";
import { createLinking, TABS_ROUTE } from "./links.js";
import { createRouter, navigationRef } from "./router.js";
import SideRail from "./SideRail.js";
import StackEntry from "./StackEntry.js";
import TabNavigator from "./TabNavigator.js";

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { enabled: false };

const renderStackEntry = ({ route, children }) => (
  <StackEntry routeKey={route.key} sectionRouteName={TABS_ROUTE}>
    {children}
  </StackEntry>
);

const AppNavigator = () => {
  const device = useDevice();
  const { permissions } = useSession();
  const isWide = useIsWide();
  const router = useMemo(() => createRouter(permissions, isWide), [permissions, isWide]);
  const linking = useMemo(
    () =>
      createLinking(
        device,
        router.tabItems.map((item) => item.name),
      ),
    [device, router],
  );

  const renderLayout = ({ state, children }) => (
    <View style={styles.frame}>
      {isWide && <SideRail routes={state.routes} />}
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </View>
  );

  return (
    <RouterContext value={router}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        onReady={device.hideSplashScreen}
        documentTitle={DOCUMENT_TITLE}
      >
        <Stack.Navigator
          layout={renderLayout}
          screenLayout={renderStackEntry}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
          {DESTINATIONS.map(({ name }) => (
            <Stack.Screen key={name} name={name} component={DestinationScreen} />
          ))}
        </Stack.Navigator>
        <BackgroundSync />
      </NavigationContainer>
    </RouterContext>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: "row" } });

export default AppNavigator;
