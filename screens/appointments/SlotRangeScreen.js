import TypeTabs, { parseTypeParam } from "../../components/appointments/TypeTabs.js";
import Banner from "../../components/common/Banner.js";
import CheckRow from "../../components/common/CheckRow.js";
import Chip from "../../components/common/Chip.js";
import ChipRow from "../../components/common/ChipRow.js";
import Field from "../../components/common/Field.js";
import FieldRow from "../../components/common/FieldRow.js";
import Text from "../../components/common/Text.js";
import TextField from "../../components/common/TextField.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import { useForm } from "../../hooks/useForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useToday } from "../../hooks/useToday.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { listRangeDates, listStartTimes, WEEKDAYS } from "../../rules/slotRanges.js";
import { slotRangeSchema } from "../../rules/slotSchemas.js";
import { addCalendarDays } from "../../rules/time.js";
import { isCalendarDate, validateInput } from "../../rules/validation.js";
import { useCreateSlots } from "../../services/queries/slots.js";
import { capitalizeText, joinDetails } from "../../utils/format.js";
import { toggleItem } from "../../utils/lists.js";
import { showToast } from "../../utils/toasts.js";
import ProjectLoader from "./ProjectLoader.js";
import TimeRangeFields from "./TimeRangeFields.js";

const DEFAULT_VALUES = {
  startTime: "09:00",
  endTime: "12:00",
  minutes: "45",
  capacity: "1",
  isRepeating: false,
  weekdays: [1, 2, 3, 4, 5],
};
const DEFAULT_REPEAT_DAYS = 28;

const buildInput = ({ isRepeating, weekdays, repeatUntil, ...range }) =>
  isRepeating ? { ...range, weekdays, repeatUntil } : range;

const WeekdaysField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  return (
    <Field label={t("availability.weekdays")} error={error}>
      <ChipRow>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={value.includes(weekday)}
            label={t(`shortWeekdays.${weekday}`)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

const RangePreview = ({ values }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { value: range } = validateInput(slotRangeSchema, buildInput(values));
  if (!range) return null;
  const dates = listRangeDates(range);
  const startTimes = listStartTimes(range);
  return (
    <Banner
      tone="success"
      title={t("availability.preview", { count: dates.length * startTimes.length })}
      message={t("availability.previewDates", {
        count: dates.length,
        first: formatShortDate(dates[0]),
        last: formatShortDate(dates.at(-1)),
      })}
    >
      <Text>{joinDetails(...startTimes)}</Text>
    </Banner>
  );
};

const SlotRangeForm = ({ project, params }) => {
  const { t } = useTranslation();
  const createSlots = useCreateSlots();
  const tomorrow = addCalendarDays(useToday([project]), 1);
  const date = isCalendarDate(params.date) ? params.date : tomorrow;
  const form = useForm({
    schema: slotRangeSchema,
    initialValues: {
      ...DEFAULT_VALUES,
      projectId: project.id,
      type: parseTypeParam(params),
      date,
      repeatUntil: addCalendarDays(date, DEFAULT_REPEAT_DAYS - 1),
    },
    buildInput,
    onSubmit: async (input) => {
      const { items, skippedCount } = await createSlots.mutateAsync(input);
      showToast(
        joinDetails(
          t("availability.added", { count: items.length }),
          skippedCount > 0 && t("availability.skipped", { count: skippedCount }),
        ),
      );
    },
  });

  return (
    <FormScreen form={form} title={t("availability.add")} subtitle={project.name}>
      <TypeTabs {...form.getField("type")} />
      <TimeRangeFields
        form={form}
        dateHint={capitalizeText(t("appointments.cityTime", { city: project.city }))}
      />
      <FieldRow>
        <TextField
          label={t("availability.minutes")}
          inputMode="numeric"
          {...form.getField("minutes")}
        />
        <TextField
          label={t("availability.capacity")}
          inputMode="numeric"
          {...form.getField("capacity")}
        />
      </FieldRow>
      <CheckRow label={t("availability.repeat")} {...form.getField("isRepeating")} />
      {form.values.isRepeating && (
        <>
          <WeekdaysField {...form.getField("weekdays")} />
          <DateTimeField label={t("availability.repeatUntil")} {...form.getField("repeatUntil")} />
        </>
      )}
      <RangePreview values={form.values} />
    </FormScreen>
  );
};

const SlotRangeScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  return (
    <ProjectLoader title={t("availability.add")} params={params} setParams={setParams}>
      {({ project }) => <SlotRangeForm project={project} params={params} />}
    </ProjectLoader>
  );
};

export default SlotRangeScreen;
