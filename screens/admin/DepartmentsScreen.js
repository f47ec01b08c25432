import { useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import TextField from "../../components/common/TextField.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { departmentSchema } from "../../rules/admin.js";
import {
  useDeleteDepartment,
  useDepartments,
  usePositions,
  useSaveDepartment,
} from "../../services/queries/admin.js";

const BLANK_DEPARTMENT = { name: "" };

const DepartmentModal = ({ department, onClose }) => {
  const { t } = useTranslation();
  const saveDepartment = useSaveDepartment(department.id);
  const deleteDepartment = useDeleteDepartment(department.id);
  const form = useForm({
    schema: departmentSchema,
    initialValues: department,
    onSubmit: (input) => saveDepartment.mutateAsync(input),
  });
  return (
    <FormModal
      form={form}
      title={department.name || t("organization.newDepartment")}
      onClose={onClose}
    >
      <TextField label={t("common.name")} {...form.getField("name")} />
      {department.id && (
        <DeleteButton
          title={t("organization.deleteDepartment")}
          message={t("organization.deleteDepartmentMessage")}
          onDelete={() => deleteDepartment.mutateAsync().then(onClose)}
        />
      )}
    </FormModal>
  );
};

const DepartmentsScreen = () => {
  const { t } = useTranslation();
  const [editedDepartment, setEditedDepartment] = useState(null);
  const positions = usePositions().data ?? [];

  const describePositions = (department) =>
    positions
      .filter((position) => position.departmentId === department.id)
      .map((position) => position.name)
      .join(", ");

  return (
    <>
      <ListScreen
        title={t("organization.departments")}
        query={useDepartments()}
        renderItem={(department) => (
          <RowCard
            icon="git-network-outline"
            title={department.name}
            subtitle={describePositions(department)}
            onPress={() => setEditedDepartment(department)}
          />
        )}
        empty={
          <EmptyState
            icon="git-network-outline"
            title={t("organization.noDepartments")}
            message={t("organization.noDepartmentsHint")}
          />
        }
        primaryAction={
          <Button
            title={t("organization.newDepartment")}
            icon="add"
            onPress={() => setEditedDepartment(BLANK_DEPARTMENT)}
          />
        }
      />
      {editedDepartment && (
        <DepartmentModal department={editedDepartment} onClose={() => setEditedDepartment(null)} />
      )}
    </>
  );
};

export default DepartmentsScreen;
