import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import Composer from "../../components/forms/Composer.js";
import { useSession } from "../../context/SessionContext.js";
import { useComposerDraft } from "../../hooks/useComposerDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_CASE_TEXT_LENGTH } from "../../rules/caseSchemas.js";
import { MAX_ATTACHMENTS } from "../../rules/files.js";
import { useSubmitComment } from "../../services/queries/cases.js";

/** A Composer whose `draft.internal`, set by staff, outlasts each send. */
const CaseComposer = ({ caseId, isOwnCase, onSent }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const submitComment = useSubmitComment(caseId);
  const { isLoaded, draft, saveDraft } = useComposerDraft(caseId);
  const { internal = false } = draft;
  if (!isLoaded) return null;
  return (
    <>
      {hasPermission("case.manage") && (!isOwnCase || internal) && (
        <SegmentedTabs
          options={[
            { value: false, label: t("caseNotes.reply") },
            { value: true, label: t("caseEvents.internalNote") },
          ]}
          value={internal}
          onChange={(value) => saveDraft({ ...draft, internal: value })}
        />
      )}
      <Composer
        label={t(internal ? "caseNotes.placeholder" : "cases.addComment")}
        draft={draft}
        onChange={(nextDraft) => saveDraft({ ...nextDraft, internal })}
        maxFiles={MAX_ATTACHMENTS}
        maxLength={MAX_CASE_TEXT_LENGTH}
        onSend={({ files, ...body }) => submitComment(body, files).then(onSent)}
      />
    </>
  );
};

export default CaseComposer;
