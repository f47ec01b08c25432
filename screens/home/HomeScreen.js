import { useTranslation } from "react-i18next";
import Avatar from "../../components/common/Avatar.js";
import IconButton from "../../components/common/IconButton.js";
import Touchable from "../../components/common/Touchable.js";
import { useHeaderColors } from "../../components/layout/Header.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useMenuItem } from "../../hooks/useMenuItem.js";
import { useNow } from "../../hooks/useNow.js";
import ClientOverview from "./ClientOverview.js";
import MenuTiles from "./MenuTiles.js";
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
  const { user, isStaff } = useSession();
  const { menuItems, openLink } = useRouter();
  const now = useNow();
  const shortcuts = SHORTCUT_BADGES.flatMap((badge) =>
    menuItems.filter((item) => item.badge === badge),
  );

  return (
    <ScrollScreen
      hasHero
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
      {isStaff ? <StaffOverview /> : <ClientOverview />}
      <MenuTiles section="work" title={t("home.workSection")} />
      <MenuTiles section="home" title={t(isStaff ? "home.serviceSection" : "home.homeSection")} />
    </ScrollScreen>
  );
};

export default HomeScreen;
