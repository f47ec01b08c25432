import { useTranslation } from "react-i18next";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import Composer from "../../components/forms/Composer.js";
import { useSession } from "../../context/SessionContext.js";
import { MAX_CASE_TEXT_LENGTH } from "../../rules/caseSchemas.js";
import { MAX_ATTACHMENTS } from "../../rules/files.js";

/** A Composer whose `draft.internal`, set by staff, outlasts each send. */
const CaseComposer = ({ draft, onChange, ...composerProps }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { internal = false } = draft;
  return (
    <>
      {hasPermission("case.manage") && (
        <SegmentedTabs
          options={[
            { value: false, label: t("caseNotes.reply") },
            { value: true, label: t("caseEvents.internalNote") },
          ]}
          value={internal}
          onChange={(value) => onChange({ ...draft, internal: value })}
        />
      )}
      <Composer
        label={t(internal ? "caseNotes.placeholder" : "cases.addComment")}
        draft={draft}
        onChange={(nextDraft) => onChange({ ...nextDraft, internal })}
        maxFiles={MAX_ATTACHMENTS}
        maxLength={MAX_CASE_TEXT_LENGTH}
        {...composerProps}
      />
    </>
  );
};

export default CaseComposer;
