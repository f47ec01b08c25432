import { useTranslation } from "react-i18next";
import RowCard from "../../components/common/RowCard.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";

const AdminScreen = () => {
  const { t } = useTranslation();
  const { menuItems, openLink } = useRouter();
  return (
    <ScrollScreen title={t("admin.title")}>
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
    </ScrollScreen>
  );
};

export default AdminScreen;
