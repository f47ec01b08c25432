import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import UnitHandoverSection from "../../components/handover/UnitHandoverSection.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { APPOINTMENT_PERMISSIONS } from "../../rules/appointments.js";
import { CASE_READ_PERMISSIONS } from "../../rules/cases.js";
import { WARRANTY_READ_PERMISSIONS } from "../../rules/warranties.js";
import { useUnit } from "../../services/queries/projects.js";
import { layout, spacing } from "../../styles/index.js";
import HistoryCard from "./HistoryCard.js";
import UnitOwnersCard from "./UnitOwnersCard.js";
import { UnitAppointments, UnitCases, UnitWarranties } from "./UnitSections.js";

const UnitScreen = ({ params }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const isWide = useIsWide();
  const query = useUnit(params.unitId);
  const columnStyle = [layout.stack, isWide && layout.fill];
  return (
    <ScrollScreen
      hasHero
      isFullWidth
      title={query.data?.code ?? t("projects.unit")}
      subtitle={query.data?.projectName}
      query={query}
    >
      {(unit) => (
        <View style={isWide ? styles.columns : layout.stack}>
          <View style={columnStyle}>
            <UnitOwnersCard unit={unit} />
            {hasPermission(CASE_READ_PERMISSIONS) && <UnitCases unit={unit} />}
          </View>
          <View style={columnStyle}>
            {hasPermission(APPOINTMENT_PERMISSIONS) && <UnitAppointments unit={unit} />}
            <UnitHandoverSection unit={unit} />
            {hasPermission(WARRANTY_READ_PERMISSIONS) && <UnitWarranties unit={unit} />}
            <HistoryCard subjectId={unit.id} />
          </View>
        </View>
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({ columns: { flexDirection: "row", gap: spacing.xl } });

export default UnitScreen;
