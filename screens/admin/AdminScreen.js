import { Fragment } from "react";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Grid from "../../components/layout/Grid.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const AdminScreen = () => {
  const { t } = useTranslation();
  const { menuItems, openLink } = useRouter();
  const isWide = useIsWide();
  const items = menuItems.filter((item) => item.section === "admin");
  const groups = [...new Set(items.map((item) => item.group))];

  const renderItem = (item) => (
    <RowCard
      key={item.name}
      icon={item.icon}
      title={t(item.labelKey)}
      subtitle={t(item.hintKey)}
      onPress={() => openLink(item.path)}
    />
  );

  return (
    <ScrollScreen isFullWidth title={t("admin.title")}>
      {groups.map((group) => (
        <Fragment key={group}>
          <SectionLabel>{t(`admin.groups.${group}`)}</SectionLabel>
          <Grid columnCount={isWide ? 2 : 1}>
            {items.filter((item) => item.group === group).map(renderItem)}
          </Grid>
        </Fragment>
      ))}
    </ScrollScreen>
  );
};

export default AdminScreen;
