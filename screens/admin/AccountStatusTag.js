import Tag from "../../components/common/Tag.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getAccountStatus } from "../../rules/admin.js";

const STATUS_TONES = {
  deactivated: "neutral",
  signedIn: "success",
  invited: "info",
  notInvited: "warning",
};

const AccountStatusTag = ({ user }) => {
  const { t } = useTranslation();
  const status = getAccountStatus(user);
  return <Tag label={t(`accountStatuses.${status}`)} tone={STATUS_TONES[status]} />;
};

export default AccountStatusTag;
