import Banner from "../../components/common/Banner.js";
import CheckRow from "../../components/common/CheckRow.js";
import Field from "../../components/common/Field.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import TextField from "../../components/common/TextField.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_FUTURE_BOOKINGS } from "../../rules/appointments.js";
import { unitBookingSchema } from "../../rules/appointmentSchemas.js";
import {
  useBookAppointment,
  useClientBookings,
  useUnitBookings,
} from "../../services/queries/appointments.js";
import { useCase } from "../../services/queries/cases.js";
import { useActiveUnitCases } from "../../services/queries/repairs.js";
import { useProject } from "../../services/queries/projects.js";
import { useCurrentSlots } from "../../services/queries/slots.js";
import { joinDetails } from "../../utils/format.js";
import { toggleItem } from "../../utils/lists.js";
import SlotFormScreen from "../appointments/SlotFormScreen.js";
import SlotPicker from "../appointments/SlotPicker.js";
import { useBookingLimit } from "../appointments/useBookingLimit.js";
import { useOpenSlots } from "../appointments/useSlotMonth.js";
import BookedVisitOffers from "./BookedVisitOffers.js";

const SLOT_TYPE = "inspection";

const OtherCasesField = ({ caseRecord, value, onChange }) => {
  const { t } = useTranslation();
  const { data: cases = [] } = useActiveUnitCases(caseRecord.unitId);
  // Only a case with a location is about something inside the unit.
  const otherCases = cases.filter((other) => other.id !== caseRecord.id && other.location);
  if (otherCases.length === 0) return null;
  return (
    <Field label={t("repairs.otherCases")}>
      {otherCases.map(({ id, title, number }) => (
        <CheckRow
          key={id}
          label={title}
          detail={number}
          value={value.includes(id)}
          onChange={() => onChange(toggleItem(value, id))}
        />
      ))}
    </Field>
  );
};

/** An owner books in their own name, and staff in that of the case's client. */
const useCaseBookings = ({ projectId, unitId, clientId: caseClientId }) => {
  const { user } = useSession();
  const clientId = user.unitIds.includes(unitId) ? user.id : caseClientId;
  return {
    clientId,
    bookings: useClientBookings(projectId, clientId),
    unitBookings: useUnitBookings(unitId),
  };
};

const RepairVisitForm = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { unitId, projectId, projectName } = caseRecord;
  const project = useProject(projectId).data;
  const bookAppointment = useBookAppointment();
  const { clientId, bookings, unitBookings } = useCaseBookings(caseRecord);
  const selection = useOpenSlots({ projectId, type: SLOT_TYPE, bookings });
  const form = useForm({
    schema: unitBookingSchema,
    initialValues: { caseIds: [caseRecord.id], note: "" },
    buildInput: (values) => ({ ...values, unitId, clientId, slotId: selection.slotId }),
    onSubmit: (input) => bookAppointment.mutateAsync(input),
  });
  const isAtLimit = useBookingLimit(form, bookings);
  const offeredVisits = unitBookings
    .filter(({ type }) => isAtLimit || type === SLOT_TYPE)
    .filter(({ cases }) => !cases.some(({ id }) => id === caseRecord.id));

  return (
    <SlotFormScreen
      title={t("repairs.visit")}
      subtitle={joinDetails(caseRecord.number, caseRecord.title)}
      form={form}
      selection={selection}
      summary={joinDetails(caseRecord.unitCode, projectName)}
      isDisabled={isAtLimit}
      onSaved={({ id }) => openLink(`/appointments/${id}?confirmed=1`, { replace: true })}
    >
      {isAtLimit && (
        <Banner
          message={t(offeredVisits.length > 0 ? "repairs.atLimit" : "errors.booking_limit", {
            max: MAX_FUTURE_BOOKINGS,
          })}
        />
      )}
      {offeredVisits.length > 0 && <SectionLabel>{t("repairs.alreadyBooked")}</SectionLabel>}
      <BookedVisitOffers caseId={caseRecord.id} visits={offeredVisits} />
      {!isAtLimit && (
        <>
          {offeredVisits.length > 0 && <SectionLabel>{t("repairs.newTime")}</SectionLabel>}
          <SlotPicker selection={selection} city={project?.city} />
          <OtherCasesField caseRecord={caseRecord} {...form.getField("caseIds")} />
          <TextField label={t("appointments.noteLabel")} {...form.getField("note")} />
        </>
      )}
    </SlotFormScreen>
  );
};

const RepairVisitScreen = ({ params }) => {
  const { t } = useTranslation();
  const caseQuery = useCase(params.caseId);
  // The link names the project, unit and client, so that slots and bookings load with the case.
  useCurrentSlots({ projectId: params.projectId, type: SLOT_TYPE });
  useCaseBookings(params);
  return (
    <RecordLoader query={caseQuery} title={t("repairs.visit")}>
      {(caseRecord) => <RepairVisitForm caseRecord={caseRecord} />}
    </RecordLoader>
  );
};

export default RepairVisitScreen;
