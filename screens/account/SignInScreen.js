import Button from "../../components/common/Button.js";
import Text from "../../components/common/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import WelcomeLayout from "./WelcomeLayout.js";

const SignInScreen = () => {
  const { t } = useTranslation();
  const { signIn, isSigningIn, signInError } = useSession();
  return (
    <WelcomeLayout
      title={t("signIn.headline")}
      message={t("signIn.intro")}
      errorMessage={signInError && getErrorMessage(signInError, t)}
    >
      <Button title={t("signIn.action")} loading={isSigningIn} onPress={signIn} />
      <Text variant="meta" style={layout.centerText}>
        {t("signIn.hint")}
      </Text>
    </WelcomeLayout>
  );
};

export default SignInScreen;
