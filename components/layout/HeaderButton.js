import { useIsWide } from "../../hooks/useIsWide.js";
import Button from "../common/Button.js";
import IconButton from "../common/IconButton.js";
import { useHeaderColors } from "./Header.js";

/** A header action: an icon on a phone, a labelled pill on a wide screen unless `isIconOnly`. */
const HeaderButton = ({ icon, label, isIconOnly, ...props }) => {
  const isWide = useIsWide();
  const headerColors = useHeaderColors();
  return isWide && !isIconOnly ? (
    <Button variant="secondary" icon={icon} title={label} {...props} />
  ) : (
    <IconButton icon={icon} label={label} color={headerColors.text} {...props} />
  );
};

export default HeaderButton;
