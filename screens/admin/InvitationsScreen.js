import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import ListScreen from "../../components/layout/ListScreen.js";
import QueryState from "../../components/layout/QueryState.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useModal } from "../../hooks/useModal.js";
import { useProjects } from "../../services/queries/projects.js";
import { useInvitationSummary } from "../../services/queries/users.js";
import { colors } from "../../styles/index.js";
import InviteProjectModal from "./InviteProjectModal.js";

const InvitationSummary = ({ project, summary }) => {
  const { t } = useTranslation();
  const inviteModal = useModal();
  const { signedIn, invited, notInvited } = summary;
  const ownerCount = signedIn + invited + notInvited;
  if (ownerCount === 0) return <Text color={colors.muted}>{t("invitations.noOwners")}</Text>;
  return (
    <>
      <ProgressBar percent={(100 * signedIn) / ownerCount} label={t("invitations.signedIn")} />
      <DetailRow label={t("invitations.signedIn")} value={signedIn} />
      <DetailRow label={t("invitations.invited")} value={invited} />
      <DetailRow label={t("invitations.notInvited")} value={notInvited} />
      {signedIn < ownerCount && (
        <Button
          title={t("invitations.inviteOwners")}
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
