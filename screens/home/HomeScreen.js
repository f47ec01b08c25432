import Avatar from "../../components/common/Avatar.js";
import IconButton from "../../components/common/IconButton.js";
import Touchable from "../../components/common/Touchable.js";
import Columns from "../../components/layout/Columns.js";
import { useHeaderColors } from "../../components/layout/Header.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useMenuItem } from "../../hooks/useMenuItem.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import ClientOverview from "./ClientOverview.js";
import MenuTiles from "./MenuTiles.js";
import NewsPreview from "./NewsPreview.js";
import StaffOverview from "./StaffOverview.js";

const SHORTCUT_BADGES = ["notifications", "chat"];

const getDayPeriod = (now) => {
  const hour = new Date(now).getHours();
  if (hour < 12) return "morning";
  return hour < 19 ? "afternoon" : "evening";
};

const Shortcut = ({ item }) => {
  const { label, badgeCount, touchableProps } = useMenuItem(item);
  return (
    <IconButton
      icon={item.icon}
      label={label}
      badgeCount={badgeCount}
      color={useHeaderColors().text}
      {...touchableProps}
    />
  );
};

const HomeScreen = () => {
  const { t } = useTranslation();
  const { user, isStaff, hasPermission } = useSession();
  const { menuItems, openLink } = useRouter();
  const now = useNow();
  const isWide = useIsWide();
  const staffColumnCount = isWide ? 4 : 2;
  const shortcuts = SHORTCUT_BADGES.flatMap((badge) =>
    menuItems.filter((item) => item.badge === badge),
  );

  return (
    <ScrollScreen
      hasHero
      isFullWidth
      overline={t(`home.greetings.${getDayPeriod(now)}`)}
      title={user.fullName}
      leading={
        <Touchable aria-label={t("profile.title")} onPress={() => openLink("/profile")}>
          <Avatar name={user.fullName} />
        </Touchable>
      }
      actions={shortcuts.map((item) => (
        <Shortcut key={item.name} item={item} />
      ))}
    >
      {isStaff ? (
        <>
          <StaffOverview />
          <MenuTiles section="work" title={t("home.workSection")} columnCount={staffColumnCount} />
          <MenuTiles
            section="home"
            title={t("home.serviceSection")}
            columnCount={staffColumnCount}
          />
        </>
      ) : (
        <Columns>
          <ClientOverview />
          <>
            <MenuTiles section="home" title={t("home.homeSection")} />
            {isWide && hasPermission("news.view") && <NewsPreview />}
          </>
        </Columns>
      )}
    </ScrollScreen>
  );
};

export default HomeScreen;
