import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Card from "../../components/common/Card.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import Text from "../../components/common/Text.js";
import Logo from "../../components/icons/Logo.js";
import Skyline from "../../components/icons/Skyline.js";
import { useDevice } from "../../context/DeviceContext.js";
import { colors, layout, sizes, spacing } from "../../styles/index.js";

/** The logo and illustration over one card, for screens shown outside a session. */
const WelcomeLayout = ({ title, message, errorMessage, children }) => {
  const { hideSplashScreen } = useDevice();
  useEffect(() => {
    hideSplashScreen?.();
  }, [hideSplashScreen]);

  return (
    <SafeAreaView role="main" style={layout.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={layout.center}>
          <Logo />
        </View>
        <View style={styles.illustration}>
          <Skyline />
        </View>
        <Card style={styles.card}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text variant="large" color={colors.muted} style={styles.message}>
            {message}
          </Text>
          <ErrorBanner message={errorMessage} />
          {children}
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.sheet,
    alignSelf: "center",
    justifyContent: "center",
    padding: spacing.lg,
  },
  illustration: { height: 210, marginTop: spacing.xxl },
  card: { gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
});

export default WelcomeLayout;
