import { useBadgeLabel } from "../components/common/Badge.js";
import { useRouter } from "../context/RouterContext.js";
import { useBadges } from "../services/queries/account.js";
import { useTranslation } from "./useTranslation.js";

/** The label, badge and press behaviour of a menu item, shared by tiles, tabs and the side rail. */
export const useMenuItem = (item) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const label = t(item.labelKey);
  const badgeCount = useBadges()[item.badge];
  return {
    label,
    badgeCount,
    touchableProps: {
      "aria-label": useBadgeLabel(label, badgeCount),
      onPress: () => openLink(item.path),
    },
  };
};
