import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import TypeTabs, { parseTypeParam } from "../../components/appointments/TypeTabs.js";
import Banner from "../../components/common/Banner.js";
import TextField from "../../components/common/TextField.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_FUTURE_BOOKINGS } from "../../rules/appointments.js";
import { unitBookingSchema } from "../../rules/appointmentSchemas.js";
import { useBookAppointment, useClientBookings } from "../../services/queries/appointments.js";
import { useUnit } from "../../services/queries/projects.js";
import { joinDetails } from "../../utils/format.js";
import BookingUnitFields from "./BookingUnitFields.js";
import ProjectLoader from "./ProjectLoader.js";
import SlotFormScreen from "./SlotFormScreen.js";
import SlotPicker from "./SlotPicker.js";
import { useBookingLimit } from "./useBookingLimit.js";
import { useOpenSlots } from "./useSlotMonth.js";

const BookingForm = ({ projectSelection, linkedUnit, type, onChangeType }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const { openLink } = useRouter();
  const { project } = projectSelection;
  const bookAppointment = useBookAppointment();
  const ownUnits = user.units.filter((unit) => unit.projectId === project.id);
  const initialParty = hasPermission("appointment.manage")
    ? { unit: linkedUnit, clientId: linkedUnit?.ownerIds[0] }
    : { unit: linkedUnit ?? ownUnits[0], clientId: user.id };

  const form = useForm({
    schema: unitBookingSchema,
    initialValues: { ...initialParty, note: "" },
    buildInput: ({ unit, ...values }) => ({
      ...values,
      unitId: unit?.id,
      slotId: selection.slotId,
    }),
    onSubmit: (input) => bookAppointment.mutateAsync(input),
  });
  const bookings = useClientBookings(project.id, form.values.clientId);
  const selection = useOpenSlots({ projectId: project.id, type, bookings });
  const isAtLimit = useBookingLimit(form, bookings);

  return (
    <SlotFormScreen
      title={t("appointments.book")}
      form={form}
      selection={selection}
      summary={joinDetails(t(`appointmentTypes.${type}`), project.name)}
      isDisabled={isAtLimit}
      onSaved={({ id }) => openLink(`/appointments/${id}?confirmed=1`, { replace: true })}
    >
      <ProjectSwitcher selection={projectSelection} />
      <BookingUnitFields form={form} projectId={project.id} ownUnits={ownUnits} />
      {isAtLimit && (
        <>
          <Banner message={t("errors.booking_limit", { max: MAX_FUTURE_BOOKINGS })} />
          {bookings.map((booking) => (
            <AppointmentRow key={booking.id} appointment={booking} />
          ))}
        </>
      )}
      <TypeTabs value={type} onChange={onChangeType} />
      <SlotPicker selection={selection} city={project.city} />
      <TextField label={t("appointments.noteLabel")} {...form.getField("note")} />
    </SlotFormScreen>
  );
};

const BookingScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const unitQuery = useUnit(params.unitId);
  const title = t("appointments.book");
  return (
    <RecordLoader query={unitQuery} title={title}>
      {(unit) => (
        <ProjectLoader
          title={title}
          params={{ projectId: unit?.projectId, ...params }}
          setParams={setParams}
        >
          {(projectSelection) => (
            <BookingForm
              key={projectSelection.project.id}
              projectSelection={projectSelection}
              linkedUnit={unit?.projectId === projectSelection.project.id ? unit : undefined}
              type={parseTypeParam(params)}
              onChangeType={(type) => setParams({ type })}
            />
          )}
        </ProjectLoader>
      )}
    </RecordLoader>
  );
};

export default BookingScreen;
