import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import ListScreen from "../../components/layout/ListScreen.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import QueryState from "../../components/layout/QueryState.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjects } from "../../services/queries/projects.js";
import { useInvitationSummary } from "../../services/queries/users.js";
import { colors } from "../../styles/index.js";
import InviteProjectModal from "./InviteProjectModal.js";

const InvitationSummary = ({ project, summary }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const inviteModal = useModal();
  const { signedIn, invited, notInvited } = summary;
  const ownerCount = signedIn + invited + notInvited;
  if (ownerCount === 0) {
    return (
      <>
        <Text color={colors.muted}>{t("invitations.noOwners")}</Text>
        <MenuLinkButton name="Import" />
      </>
    );
  }

  const progressText = t("invitations.signedIn", {
    signedIn: formatNumber(signedIn),
    total: formatNumber(ownerCount),
  });
  return (
    <>
      <Text variant="strong" color={colors.teal}>
        {progressText}
      </Text>
      <ProgressBar percent={(100 * signedIn) / ownerCount} label={progressText} />
      <DetailRow label={t("invitations.invited")} value={formatNumber(invited)} />
      <DetailRow label={t("invitations.notInvited")} value={formatNumber(notInvited)} />
      {signedIn < ownerCount && (
        <Button
          title={t(notInvited > 0 ? "invitations.inviteOwners" : "invitations.remindOwners")}
          icon="mail-outline"
          variant={notInvited > 0 ? "primary" : "secondary"}
          onPress={inviteModal.open}
        />
      )}
      {inviteModal.visible && (
        <InviteProjectModal project={project} summary={summary} onClose={inviteModal.close} />
      )}
    </>
  );
};

const ProjectCard = ({ project }) => (
  <Card>
    <Text variant="cardTitle">{project.name}</Text>
    <QueryState query={useInvitationSummary(project.id)}>
      {(summary) => <InvitationSummary project={project} summary={summary} />}
    </QueryState>
  </Card>
);

const InvitationsScreen = () => {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("invitations.title")}
      query={useProjects()}
      header={<Text color={colors.muted}>{t("invitations.intro")}</Text>}
      renderItem={(project) => <ProjectCard key={project.id} project={project} />}
      empty={<NoProjects />}
    />
  );
};

export default InvitationsScreen;
