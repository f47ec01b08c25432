import { ScrollView, StyleSheet, View } from "react-native";
import { layout, spacing } from "../../styles/index.js";
import HeroBackdrop from "./HeroBackdrop.js";
import QueryState, { hasUsableData } from "./QueryState.js";
import ScreenFrame, { useColumnStyle } from "./ScreenFrame.js";
import { useRefreshControl } from "./useRefreshControl.js";

/**
 * A scrolling screen. With `query`, `children` is `(data) => content`, and the other states are
 * handled here. With `hasHero`, the first card overlaps the header. `scrollRef` gets the ScrollView.
 */
const ScrollScreen = ({
  query,
  hasHero,
  isRefreshable = true,
  scrollRef,
  children,
  ...frameProps
}) => {
  const refreshControl = useRefreshControl();
  const columnStyle = useColumnStyle(frameProps.isFullWidth);
  const isLoaded = !query || hasUsableData(query);
  const showsHero = hasHero && isLoaded;

  return (
    <ScreenFrame isBusy={isLoaded && query?.isFetching} {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
      >
        <View style={[columnStyle, styles.content, showsHero && styles.heroContent]}>
          <View style={layout.stack}>
            {showsHero && <HeroBackdrop />}
            {query ? <QueryState query={query}>{children}</QueryState> : children}
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  heroContent: { paddingTop: spacing.xs },
});

export default ScrollScreen;
