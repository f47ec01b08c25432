import { useIsWide } from "../../hooks/useIsWide.js";
import Button from "../common/Button.js";
import IconButton from "../common/IconButton.js";
import Spinner from "../common/Spinner.js";
import { useHeaderColors } from "./Header.js";

/** A header action: an icon on a phone, a labelled pill on a wide screen unless `isIconOnly`. */
const HeaderButton = ({ icon, label, isIconOnly, variant = "secondary", loading, ...props }) => {
  const isWide = useIsWide();
  const headerColors = useHeaderColors();
  if (isWide && !isIconOnly)
    return <Button variant={variant} icon={icon} title={label} loading={loading} {...props} />;
  if (loading) return <Spinner isInline color={headerColors.text} />;
  return <IconButton icon={icon} label={label} color={headerColors.text} {...props} />;
};

export default HeaderButton;
