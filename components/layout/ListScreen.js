import { FlashList } from "@shopify/flash-list";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../../styles/index.js";
import Spinner from "../common/Spinner.js";
import HeroBackdrop from "./HeroBackdrop.js";
import QueryState, { hasUsableData } from "./QueryState.js";
import ScreenFrame, { useColumnStyle } from "./ScreenFrame.js";
import { useRefreshControl } from "./useRefreshControl.js";

const getItemKey = (item) => item.id;

// By default FlashList keeps the first visible row in place, which hides rows added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

// By default FlashList fills the first screen two rows at a time, with a layout pass for each pair.
const FIRST_BATCH_PROPS = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 400;

/**
 * A screen around one long list.
 *
 * @param props.query a list query; a paged one loads more near the end
 * @param props.items the rows, each with an `id`, if they differ from `query.data`
 * @param props.renderItem `(item, index) => row`
 * @param props.header content above the rows; with `hasHero` its first card overlaps the header
 * @param props.empty shown when the list has loaded and has no rows
 */
const ListScreen = ({
  query,
  items,
  renderItem,
  header,
  hasHero,
  empty,
  rowGap = spacing.md,
  ...frameProps
}) => {
  const refreshControl = useRefreshControl();
  const columnStyle = useColumnStyle(frameProps.isFullWidth);
  const isLoaded = hasUsableData(query);
  // Rows outside the viewport are mounted after the first frame.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  return (
    <ScreenFrame isBusy={isLoaded && query.isRefetching} {...frameProps}>
      <FlashList
        data={items ?? (isLoaded ? query.data : [])}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <View style={[columnStyle, { paddingBottom: rowGap }]}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View style={[columnStyle, { paddingTop: hasHero ? spacing.xs : spacing.lg }]}>
            {header && (
              <View style={[layout.stack, styles.header]}>
                {hasHero && <HeroBackdrop />}
                {header}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        drawDistance={drawDistance}
        overrideProps={FIRST_BATCH_PROPS}
        onEndReached={handleEndReached}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });

export default ListScreen;
