import { useState } from "react";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import Text from "../../components/common/Text.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import ListScreen from "../../components/layout/ListScreen.js";
import QueryState from "../../components/layout/QueryState.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useProjectSelection } from "../../hooks/useProjectSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MIME_TYPES } from "../../rules/files.js";
import { importAsset } from "../../services/PickerService.js";
import { useManuals } from "../../services/queries/manuals.js";
import { getErrorMessage } from "../../utils/errors.js";
import { showErrorToast } from "../../utils/toasts.js";
import ManualCard from "./ManualCard.js";
import { EditManualModal, UploadManualModal } from "./ManualModals.js";

const UploadButton = ({ project }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { storage } = useServices();
  const [file, setFile] = useState(null);

  const handlePick = async () => {
    try {
      const [asset] = await device.pickers.pickDocuments({
        mimeTypes: MIME_TYPES.pdf,
        maxCount: 1,
      });
      if (asset) setFile(await importAsset({ device, storage }, asset, ["pdf"]));
    } catch (error) {
      showErrorToast(getErrorMessage(error, t));
    }
  };

  return (
    <>
      <Button title={t("manuals.upload")} icon="cloud-upload-outline" onPress={handlePick} />
      {file && <UploadManualModal project={project} file={file} onClose={() => setFile(null)} />}
    </>
  );
};

const ManualsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const canManage = useSession().hasPermission("manual.manage");
  const selection = useProjectSelection({ params, setParams });
  const query = useManuals();
  const [editedManual, setEditedManual] = useState(null);
  const { project } = selection;
  const manuals = (query.data ?? []).filter((manual) => manual.projectId === project?.id);

  const emptyState = project ? (
    <EmptyState
      icon="book-outline"
      title={t("manuals.emptyTitle")}
      message={t(canManage ? "manuals.emptyStaffMessage" : "manuals.emptyMessage")}
    />
  ) : (
    <NoProjects />
  );

  return (
    <>
      <ListScreen
        title={t("manuals.title")}
        query={query}
        items={manuals}
        renderItem={(manual) => (
          <ManualCard manual={manual} onEdit={canManage ? () => setEditedManual(manual) : null} />
        )}
        header={
          <>
            <ProjectSwitcher selection={selection} />
            {manuals.length > 0 && <Text variant="meta">{t("manuals.offlineHint")}</Text>}
          </>
        }
        empty={<QueryState query={selection.query}>{() => emptyState}</QueryState>}
        primaryAction={canManage && project && <UploadButton project={project} />}
      />
      {editedManual && (
        <EditManualModal manual={editedManual} onClose={() => setEditedManual(null)} />
      )}
    </>
  );
};

export default ManualsScreen;
