import { View } from "react-native";
import ChatButton from "../../components/chat/ChatButton.js";
import Avatar from "../../components/common/Avatar.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import IconButton from "../../components/common/IconButton.js";
import Text from "../../components/common/Text.js";
import FormModal from "../../components/modals/FormModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { unitSchema } from "../../rules/projects.js";
import { useSaveUnit } from "../../services/queries/projects.js";
import { colors, layout } from "../../styles/index.js";
import { showToast } from "../../utils/toasts.js";
import OwnersField, { buildUnitInput } from "./OwnersField.js";
import UnitStatusTag from "./UnitStatusTag.js";

const ownersSchema = unitSchema.pick(["ownerIds"]);

const getChangeTitle = (t, unit) =>
  t(unit.owners.length > 0 ? "units.changeOwner" : "units.addOwner");

const ChangeOwnerModal = ({ unit, onClose }) => {
  const { t } = useTranslation();
  const saveUnit = useSaveUnit(unit.id);
  const form = useForm({
    schema: ownersSchema,
    initialValues: { owners: unit.owners },
    buildInput: buildUnitInput,
    onSubmit: async (input) => {
      await saveUnit.mutateAsync(input);
      showToast(t("units.ownersSaved"));
    },
  });
  return (
    <FormModal form={form} title={getChangeTitle(t, unit)} onClose={onClose}>
      <OwnersField savedOwners={unit.owners} {...form.getField("owners", "ownerIds")} />
    </FormModal>
  );
};

/** `client` holds the owner's contact details, and is undefined unless they are an active client. */
const OwnerRow = ({ owner, client }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  return (
    <View style={layout.row}>
      <Avatar name={owner.fullName} size={40} />
      <View style={layout.fill}>
        <Text variant="strong">{owner.fullName}</Text>
        {client && (
          <Text selectable variant="meta">
            {client.email}
          </Text>
        )}
        {client?.repName && (
          <Text variant="meta">{t("assignments.representedBy", { name: client.repName })}</Text>
        )}
      </View>
      {hasPermission("admin.users") && (
        <IconButton
          icon="chevron-forward"
          size={18}
          color={colors.muted}
          label={t("units.openOwner", { name: owner.fullName })}
          onPress={() => openLink(`/admin/users/${owner.id}`)}
        />
      )}
    </View>
  );
};

const UnitOwnersCard = ({ unit, clients }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const canChangeOwners = useSession().hasPermission("admin.projects");
  const ownerModal = useModal();
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <Text variant="cardTitle" style={layout.fill}>
          {t("adminProjects.owners")}
        </Text>
        <UnitStatusTag unit={unit} />
      </View>
      {unit.owners.length === 0 && <Text color={colors.muted}>{t("adminProjects.unsold")}</Text>}
      {unit.owners.map((owner) => (
        <OwnerRow key={owner.id} owner={owner} client={clients.find(({ id }) => id === owner.id)} />
      ))}
      {unit.deliveredAt && (
        <DetailRow label={t("adminProjects.deliveryDate")} value={formatDate(unit.deliveredAt)} />
      )}
      {(clients.length > 0 || canChangeOwners) && (
        <ButtonRow>
          {clients.map((client) => (
            <ChatButton key={client.id} userId={client.id} name={client.fullName} />
          ))}
          {canChangeOwners && (
            <Button title={getChangeTitle(t, unit)} variant="secondary" onPress={ownerModal.open} />
          )}
        </ButtonRow>
      )}
      {ownerModal.visible && <ChangeOwnerModal unit={unit} onClose={ownerModal.close} />}
    </Card>
  );
};

export default UnitOwnersCard;
