import { createElement, memo } from "react";
import Button from "../components/common/Button.js";
import EmptyState from "../components/common/EmptyState.js";
import ErrorBoundary from "../components/layout/ErrorBoundary.js";
import ScrollScreen from "../components/layout/ScrollScreen.js";
import { useRouter } from "../context/RouterContext.js";
import { useSession } from "../context/SessionContext.js";
import { useTranslation } from "../hooks/useTranslation.js";
import { DESTINATIONS } from "./destinations/index.js";
import { isDestinationPermitted } from "./menu.js";
import { useIsSuperseded } from "./StackEntry.js";

const FallbackScreen = ({ children, ...emptyProps }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return (
    <ScrollScreen title="Lintel">
      <EmptyState {...emptyProps}>
        {children}
        <Button title={t("common.goHome")} variant="secondary" onPress={() => openLink("/")} />
      </EmptyState>
    </ScrollScreen>
  );
};

/** Renders a destination's screen behind its permission and an error boundary. */
const GuardedScreen = memo(function GuardedScreen({ name, params = {}, setParams }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const isSuperseded = useIsSuperseded();
  const destination = DESTINATIONS.find((candidate) => candidate.name === name);

  if (isSuperseded) return null;
  if (!isDestinationPermitted(permissions, destination)) {
    return (
      <FallbackScreen
        icon="lock-closed-outline"
        title={t("errors.not_permitted")}
        message={t("common.notPermittedHint")}
      />
    );
  }

  const renderFallback = (reset) => (
    <FallbackScreen icon="alert-circle-outline" title={t("common.screenFailed")}>
      <Button title={t("common.retry")} onPress={reset} />
    </FallbackScreen>
  );

  return (
    <ErrorBoundary renderFallback={renderFallback}>
      {createElement(destination.getComponent(), { params, setParams })}
    </ErrorBoundary>
  );
});

/** `route` is a new object on each visit to a tab, which must not render the screen again. */
const DestinationScreen = ({ route, navigation }) => (
  <GuardedScreen name={route.name} params={route.params} setParams={navigation.setParams} />
);

export default DestinationScreen;
