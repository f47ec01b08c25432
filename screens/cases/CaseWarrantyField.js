import Banner from "../../components/common/Banner.js";
import SelectField from "../../components/forms/SelectField.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getWarrantyStanding } from "../../rules/warranties.js";

const NO_ITEM = "none";

/** `warranty` comes from `useCaseWarranty`. It renders nothing when there is no item to choose. */
const CaseWarrantyField = ({ warranty: { items, item, isOutside }, onChange, error }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  if (items.length === 0) return null;

  const options = items.map((option) => ({
    value: option.id,
    label: option.component,
    detail: t(`warranties.coverEnd.${getWarrantyStanding(option, now)}`, {
      date: formatDate(option.endDate),
    }),
  }));

  return (
    <>
      <SelectField
        label={t("warranties.caseField")}
        options={[...options, { value: NO_ITEM, label: t("warranties.notSure") }]}
        value={item?.id ?? NO_ITEM}
        onChange={(value) => onChange(value === NO_ITEM ? null : value)}
        hint={!isOutside && options.find(({ value }) => value === item?.id)?.detail}
        error={error}
      />
      {isOutside && (
        <Banner
          title={t("warrantyStandings.outside")}
          message={t("warranties.outsideMessage", { date: formatDate(item.endDate) })}
        />
      )}
    </>
  );
};

export default CaseWarrantyField;
