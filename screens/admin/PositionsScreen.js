import { useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import TextField from "../../components/common/TextField.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import SelectField from "../../components/forms/SelectField.js";
import ListScreen from "../../components/layout/ListScreen.js";
import FormModal from "../../components/modals/FormModal.js";
import { useRouter } from "../../context/RouterContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { positionSchema } from "../../rules/admin.js";
import {
  useDeletePosition,
  useDepartments,
  usePositions,
  useSavePosition,
} from "../../services/queries/admin.js";
import { buildRecordOptions } from "../../utils/lists.js";

const BLANK_POSITION = { name: "", departmentId: null };

const PositionModal = ({ position, onClose }) => {
  const { t } = useTranslation();
  const departmentsQuery = useDepartments();
  const savePosition = useSavePosition(position.id);
  const deletePosition = useDeletePosition(position.id);
  const form = useForm({
    schema: positionSchema,
    initialValues: position,
    onSubmit: (input) => savePosition.mutateAsync(input),
  });
  return (
    <FormModal form={form} title={position.name || t("organization.newPosition")} onClose={onClose}>
      <SelectField
        label={t("organization.department")}
        hint={position.id && t("organization.moveHint")}
        query={departmentsQuery}
        options={buildRecordOptions(departmentsQuery.data)}
        {...form.getField("departmentId")}
      />
      <TextField label={t("common.name")} {...form.getField("name")} />
      {position.id && (
        <DeleteButton
          title={t("organization.deletePosition")}
          message={t("organization.deletePositionMessage")}
          onDelete={() => deletePosition.mutateAsync().then(onClose)}
        />
      )}
    </FormModal>
  );
};

const PositionsScreen = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const [editedPosition, setEditedPosition] = useState(null);
  const departments = useDepartments().data;

  const renderPosition = (position) => (
    <RowCard
      icon="id-card-outline"
      title={position.name}
      subtitle={departments?.find(({ id }) => id === position.departmentId)?.name}
      onPress={() => setEditedPosition(position)}
    />
  );

  const primaryAction =
    departments?.length === 0 ? (
      <Button
        title={t("organization.addDepartmentFirst")}
        onPress={() => openLink("/admin/departments")}
      />
    ) : (
      <Button
        title={t("organization.newPosition")}
        icon="add"
        onPress={() => setEditedPosition(BLANK_POSITION)}
      />
    );

  return (
    <>
      <ListScreen
        title={t("organization.positions")}
        query={usePositions()}
        renderItem={renderPosition}
        empty={
          <EmptyState
            icon="id-card-outline"
            title={t("organization.noPositions")}
            message={t("organization.noPositionsHint")}
          />
        }
        primaryAction={primaryAction}
      />
      {editedPosition && (
        <PositionModal position={editedPosition} onClose={() => setEditedPosition(null)} />
      )}
    </>
  );
};

export default PositionsScreen;
