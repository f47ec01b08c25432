import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";

/** Opens the menu destination `name`. It renders nothing if the user's role lacks that entry. */
const MenuLinkButton = ({ name, title }) => {
  const { t } = useTranslation();
  const { menuItems, openLink } = useRouter();
  const item = menuItems.find((menuItem) => menuItem.name === name);
  if (!item) return null;
  return (
    <Button
      title={title ?? t(item.labelKey)}
      variant="secondary"
      onPress={() => openLink(item.path)}
    />
  );
};

export default MenuLinkButton;
