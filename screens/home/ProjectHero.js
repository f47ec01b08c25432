import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import RemoteImage from "../../components/files/RemoteImage.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useToday } from "../../hooks/useToday.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjectPhases } from "../../services/queries/phases.js";
import { useOwnUnits } from "../../services/queries/projects.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { joinDetails, joinUnitCodes } from "../../utils/format.js";

/** A client's project: its build progress or, once their units are delivered, the delivery date. */
const ProjectHero = ({ project }) => {
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormat();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const today = useToday([project]);
  const { data: phases = [] } = useProjectPhases(project.id);
  const units = (useOwnUnits().data ?? []).filter((unit) => unit.projectId === project.id);

  const isDelivered =
    units.length > 0 && units.every((unit) => unit.deliveredAt && unit.deliveredAt <= today);
  const currentPhase = phases.find((phase) => phase.status === "in_progress");
  const coverPhoto = phases.findLast((phase) => phase.photos.length > 0)?.photos[0];
  const plannedEnd =
    project.percent < 100 &&
    phases
      .map((phase) => phase.plannedEnd)
      .sort()
      .at(-1);
  const details = isDelivered
    ? [t("home.deliveredOn", { date: formatDate(units[0].deliveredAt) })]
    : [
        currentPhase && t("home.phaseUnderWay", { phase: currentPhase.name }),
        plannedEnd && t("home.plannedFinish", { month: formatPattern(plannedEnd, "MMM yyyy") }),
      ];

  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="meta">{joinDetails(project.name, joinUnitCodes(units))}</Text>
          <Text variant="headline" color={colors.teal}>
            {isDelivered
              ? t("home.delivered")
              : t("home.percentBuilt", { percent: project.percent })}
          </Text>
          <Text color={colors.muted}>{details.filter(Boolean).join("\n")}</Text>
        </View>
        {coverPhoto && <RemoteImage fileKey={coverPhoto.fileKey} style={styles.photo} />}
      </View>
      {!isDelivered && <ProgressBar percent={project.percent} label={project.name} />}
      <ButtonRow>
        {isDelivered && hasPermission("case.create") && (
          <Button
            title={t("home.reportIssue")}
            onPress={() => openLink(`/cases/new?type=technical&unitId=${units[0].id}`)}
            style={styles.button}
          />
        )}
        {!isDelivered && (
          <Button
            title={t("home.seeProgress")}
            onPress={() => openLink(`/projects?projectId=${project.id}`)}
            style={styles.button}
          />
        )}
        {hasPermission("appointment.book") && (
          <Button
            title={t("appointments.bookVisit")}
            variant="secondary"
            onPress={() => openLink(`/appointments/book?projectId=${project.id}&type=visit`)}
            style={styles.button}
          />
        )}
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: { width: "28%", maxWidth: 120, aspectRatio: 1 },
  // With the default padding, the two Spanish titles wrap at 320 points.
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

export default ProjectHero;
