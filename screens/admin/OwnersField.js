import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import ClientField from "../../components/forms/ClientField.js";
import { joinNames } from "../../utils/format.js";

const subtractOwners = (owners, excludedOwners) =>
  owners.filter((owner) => !excludedOwners.some(({ id }) => id === owner.id));

/** Maps a form's `owners` to the `ownerIds` that the unit schema takes. */
export const buildUnitInput = (values) => ({
  ...values,
  ownerIds: values.owners.map((owner) => owner.id),
});

/** Picks a unit's owners, and states the effects of a change from `savedOwners`. */
const OwnersField = ({ savedOwners, ...fieldProps }) => {
  const { t } = useTranslation();
  const removedOwners = subtractOwners(savedOwners, fieldProps.value);
  const addedOwners = subtractOwners(fieldProps.value, savedOwners);
  const keptOwners = subtractOwners(savedOwners, removedOwners);
  return (
    <>
      <ClientField
        multiple
        label={t("adminProjects.owners")}
        placeholder={t("adminProjects.unsold")}
        {...fieldProps}
      />
      {removedOwners.length > 0 && (
        <Banner message={t("units.resaleWarning", { names: joinNames(removedOwners) })} />
      )}
      {addedOwners.length > 0 && keptOwners.length > 0 && (
        <Banner tone="info" message={t("units.coOwnerWarning", { names: joinNames(keptOwners) })} />
      )}
    </>
  );
};

export default OwnersField;
