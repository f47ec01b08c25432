import { useTranslation } from "react-i18next";
import RowCard from "../../components/common/RowCard.js";
import Grid from "../../components/layout/Grid.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";

const AdminScreen = () => {
  const { t } = useTranslation();
  const { menuItems, openLink } = useRouter();
  const isWide = useIsWide();
  return (
    <ScrollScreen isFullWidth title={t("admin.title")}>
      <Grid columnCount={isWide ? 2 : 1}>
        {menuItems
          .filter((item) => item.section === "admin")
          .map((item) => (
            <RowCard
              key={item.name}
              icon={item.icon}
              title={t(item.labelKey)}
              subtitle={t(item.hintKey)}
              onPress={() => openLink(item.path)}
            />
          ))}
      </Grid>
    </ScrollScreen>
  );
};

export default AdminScreen;
