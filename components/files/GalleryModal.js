import { useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";
import IconButton from "../common/IconButton.js";
import Text from "../common/Text.js";
import BaseModal from "../modals/BaseModal.js";
import RemoteImage from "./RemoteImage.js";

/** A full-screen pager over `photos`, `{fileKey, caption?, takenAt?}`. Mount it to open it. */
const GalleryModal = ({ photos, initialIndex, onClose }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const { caption, takenAt } = photos[index] ?? {};
  const position = t("files.photoPosition", { position: index + 1, total: photos.length });

  const scrollToIndex = (targetIndex) =>
    pagerRef.current.scrollTo({ x: targetIndex * width, animated: false });

  return (
    <BaseModal aria-label={position} onRequestClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={[layout.row, styles.bar]}>
          <Text variant="strong" color={colors.onInk} style={layout.fill}>
            {position}
          </Text>
          <IconButton
            icon="close-circle-outline"
            size={32}
            color={colors.onInk}
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => scrollToIndex(index)}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, photoIndex) => (
            <View key={photo.fileKey} style={{ width, height: "100%" }}>
              {Math.abs(photoIndex - index) <= 1 && (
                <RemoteImage
                  fileKey={photo.fileKey}
                  variant="original"
                  label={photo.caption}
                  contentFit="contain"
                  style={layout.fill}
                />
              )}
            </View>
          ))}
        </ScrollView>
        <View style={[layout.row, styles.bar]}>
          {photos.length > 1 && (
            <IconButton
              icon="chevron-back"
              color={colors.onInk}
              label={t("files.previousPhoto")}
              disabled={index <= 0}
              onPress={() => scrollToIndex(index - 1)}
            />
          )}
          <View style={[layout.fill, layout.center]}>
            {Boolean(caption) && (
              <Text color={colors.onInk} style={layout.centerText}>
                {caption}
              </Text>
            )}
            {Boolean(takenAt) && (
              <Text variant="meta" color={colors.onInkMuted}>
                {formatDate(takenAt)}
              </Text>
            )}
          </View>
          {photos.length > 1 && (
            <IconButton
              icon="chevron-forward"
              color={colors.onInk}
              label={t("files.nextPhoto")}
              disabled={index >= photos.length - 1}
              onPress={() => scrollToIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </BaseModal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ink },
  bar: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});

export default GalleryModal;
