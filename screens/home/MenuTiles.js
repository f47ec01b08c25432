import { StyleSheet } from "react-native";
import Badge from "../../components/common/Badge.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import Touchable from "../../components/common/Touchable.js";
import Icon from "../../components/icons/Icon.js";
import Grid from "../../components/layout/Grid.js";
import { useRouter } from "../../context/RouterContext.js";
import { useMenuItem } from "../../hooks/useMenuItem.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";

const MenuTile = ({ item }) => {
  const { label, badgeCount, touchableProps } = useMenuItem(item);
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <Icon name={item.icon} color={colors.tealText} />
      <Text variant="strong" color={colors.tealText} style={layout.shrink}>
        {label}
      </Text>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const MenuTiles = ({ section, title, columnCount = 2 }) => {
  const items = useRouter().menuItems.filter((item) => item.section === section);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Grid role="group" aria-label={title} columnCount={columnCount}>
        {items.map((item) => (
          <MenuTile key={item.name} item={item} />
        ))}
      </Grid>
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    // With large text, a long label wraps below its icon.
    flexWrap: "wrap",
    alignContent: "center",
    minHeight: 64,
    paddingVertical: spacing.sm,
    columnGap: spacing.xs + 2,
    // "Disponibilidad" just fits beside its icon at 320 points.
    paddingLeft: spacing.md - 2,
    paddingRight: 2,
    borderRadius: radii.card,
    backgroundColor: colors.tealTint,
  },
  badge: { position: "absolute", top: spacing.xs + 2, right: spacing.xs + 2 },
});

export default MenuTiles;
