import Card from "../../components/common/Card.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import RowCard from "../../components/common/RowCard.js";
import Text from "../../components/common/Text.js";
import Grid from "../../components/layout/Grid.js";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useSetupStatus } from "../../services/queries/users.js";
import { colors, layout } from "../../styles/index.js";

const listSteps = ({ hasOtherUser, firstProjectId, hasUnit, hasPhase, hasInvitedOwner }) => {
  const newProjectLink = "/admin/projects/new";
  return [
    { name: "user", icon: "person-add-outline", isDone: hasOtherUser, link: "/admin/users/new" },
    {
      name: "project",
      icon: "business-outline",
      isDone: Boolean(firstProjectId),
      link: newProjectLink,
    },
    {
      name: "units",
      icon: "key-outline",
      isDone: hasUnit,
      link: firstProjectId ? `/admin/projects/${firstProjectId}` : newProjectLink,
    },
    {
      name: "phases",
      icon: "layers-outline",
      isDone: hasPhase,
      link: firstProjectId ? `/projects/${firstProjectId}/phases` : newProjectLink,
    },
    {
      name: "invitations",
      icon: "mail-outline",
      isDone: hasInvitedOwner,
      link: "/admin/invitations",
    },
  ];
};

/** The set-up steps that a new administrator has left. It renders nothing once all are done. */
const SetupChecklist = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const isWide = useIsWide();
  const { data: status } = useSetupStatus();
  const steps = status ? listSteps(status) : [];
  const openSteps = steps.filter((step) => !step.isDone);
  if (openSteps.length === 0) return null;

  const progressText = t("setup.stepsLeft", { count: openSteps.length });
  return (
    <Card style={layout.stack}>
      <Text variant="headline" color={colors.teal}>
        {t("setup.title")}
      </Text>
      <Text color={colors.muted}>{progressText}</Text>
      <ProgressBar percent={100 - (100 * openSteps.length) / steps.length} label={progressText} />
      <Grid columnCount={isWide ? 2 : 1}>
        {openSteps.map(({ name, icon, link }) => (
          <RowCard
            key={name}
            variant="flat"
            icon={icon}
            title={t(`setup.steps.${name}`)}
            subtitle={t(`setup.hints.${name}`)}
            onPress={() => openLink(link)}
          />
        ))}
      </Grid>
    </Card>
  );
};

export default SetupChecklist;
