import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ClientField from "../../components/forms/ClientField.js";
import { useSession } from "../../context/SessionContext.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { joinNames } from "../../utils/format.js";
import NewClientModal from "./NewClientModal.js";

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
  const { hasPermission } = useSession();
  const clientModal = useModal();
  const removedOwners = subtractOwners(savedOwners, fieldProps.value);
  const addedOwners = subtractOwners(fieldProps.value, savedOwners);
  const keptOwners = subtractOwners(savedOwners, removedOwners);
  return (
    <>
      <ClientField
        multiple
        label={t("adminProjects.owners")}
        placeholder={t("adminProjects.unsold")}
        hint={savedOwners.length > 0 && t("units.ownersHint")}
        {...fieldProps}
      />
      {hasPermission("admin.users") && (
        <Button
          title={t("units.newClient")}
          icon="person-add-outline"
          variant="plain"
          onPress={clientModal.open}
        />
      )}
      {removedOwners.length > 0 && (
        <Banner
          message={t("units.resaleWarning", {
            names: joinNames(removedOwners),
            count: removedOwners.length,
          })}
        />
      )}
      {addedOwners.length > 0 && keptOwners.length > 0 && (
        <Banner tone="info" message={t("units.coOwnerWarning", { names: joinNames(keptOwners) })} />
      )}
      {clientModal.visible && (
        <NewClientModal
          onCreated={(client) => fieldProps.onChange([...fieldProps.value, client])}
          onClose={clientModal.close}
        />
      )}
    </>
  );
};

export default OwnersField;
