import { useState } from "react";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import Card from "../../components/common/Card.js";
import EmptyState from "../../components/common/EmptyState.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Text from "../../components/common/Text.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import StepFooter from "../../components/layout/StepFooter.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getColumnParam, IMPORT_FIELDS } from "../../rules/imports.js";
import { useSendImport } from "../../services/queries/imports.js";
import { colors } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import { showErrorToast } from "../../utils/toasts.js";
import { ColumnsStep, DateOrderStep, FileStep } from "./ImportQuestions.js";
import { DoneStep, hasChanges, PreviewStep, ProblemsStep, SkippedCells } from "./ImportResults.js";

// Android reports a CSV file under several types. The server checks the content.
const SPREADSHEET_MIME_TYPES = [
  "text/*",
  "text/csv",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

const STEPS = {
  file: { Content: FileStep },
  columns: { Content: ColumnsStep, offersOtherFile: true },
  dateOrder: { Content: DateOrderStep, offersOtherFile: true },
  problems: { Content: ProblemsStep, offersColumns: true },
  preview: { Content: PreviewStep, offersColumns: true, offersOtherFile: true },
  unchanged: { Content: SkippedCells, offersColumns: true, offersOtherFile: true },
  done: { Content: DoneStep },
};

const getNextStep = (result) => {
  if (result.committed) return "done";
  if (result.question) return result.question;
  if (result.problemCount > 0) return "problems";
  return hasChanges(result) ? "preview" : "unchanged";
};

const buildColumnOptions = (columns) =>
  Object.fromEntries(IMPORT_FIELDS.map((field) => [getColumnParam(field), columns[field]]));

const ImportSteps = () => {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const { goBack } = useRouter();
  const sendImport = useSendImport();
  const [state, setState] = useState({ step: "file" });
  const { step, asset, options, result } = state;
  const { Content, offersColumns, offersOtherFile } = STEPS[step];

  const sendFile = (input) =>
    sendImport.mutate(input, {
      // The error is shown in the banner instead of a toast.
      onError: undefined,
      onSuccess: (newResult) =>
        setState({
          step: getNextStep(newResult),
          asset: input.asset,
          options: { ...input.options, ...buildColumnOptions(newResult.columns) },
          result: newResult,
        }),
    });

  const handlePickFile = async () => {
    try {
      const [pickedAsset] = await pickers.pickDocuments({
        mimeTypes: SPREADSHEET_MIME_TYPES,
        maxCount: 1,
      });
      if (pickedAsset) sendFile({ asset: pickedAsset, options: {} });
    } catch (error) {
      showErrorToast(getErrorMessage(error, t));
    }
  };

  const handleNext = () => {
    if (step === "done" || step === "unchanged") goBack();
    else if (step === "file" || step === "problems") handlePickFile();
    else sendFile({ asset, options: { ...options, commit: step === "preview" } });
  };

  const footer = (
    <StepFooter
      title={asset?.name}
      detail={result ? t("imports.rowCount", { count: result.rowCount }) : t("imports.formats")}
    >
      <Button
        title={t(`imports.steps.${step}.action`)}
        loading={sendImport.isPending}
        disabled={step === "dateOrder" && !options.dateOrder}
        onPress={handleNext}
      />
    </StepFooter>
  );

  return (
    <ScrollScreen
      // Each step starts scrolled to the top.
      key={step}
      hasHero
      title={t("imports.title")}
      footer={footer}
      footerVariant="ink"
      isRefreshable={false}
    >
      <Card>
        <Text variant="headline" color={colors.teal}>
          {t(`imports.steps.${step}.title`)}
        </Text>
        <Text color={colors.muted}>{t(`imports.steps.${step}.message`)}</Text>
        {sendImport.isPending && sendImport.variables.options.commit && (
          <ProgressBar percent={sendImport.progress * 100} label={t("imports.applying")} />
        )}
      </Card>
      <ErrorBanner message={sendImport.error && getErrorMessage(sendImport.error, t)} />
      <Content
        result={result}
        options={options}
        onChange={(changes) => setState({ ...state, options: { ...options, ...changes } })}
      />
      <ButtonRow>
        {offersColumns && (
          <Button
            title={t("imports.steps.columns.title")}
            variant="secondary"
            disabled={sendImport.isPending}
            onPress={() => setState({ ...state, step: "columns" })}
          />
        )}
        {offersOtherFile && (
          <Button
            title={t("imports.otherFile")}
            variant="secondary"
            disabled={sendImport.isPending}
            onPress={handlePickFile}
          />
        )}
      </ButtonRow>
    </ScrollScreen>
  );
};

// A row can name any project, so the server also requires `reach.all`.
const ImportScreen = () => {
  const { t } = useTranslation();
  if (useSession().hasPermission("reach.all")) return <ImportSteps />;
  return (
    <ScrollScreen title={t("imports.title")}>
      <EmptyState
        icon="lock-closed-outline"
        title={t("errors.not_permitted")}
        message={t("imports.needsPermission", { permission: t("permissions.reach.all") })}
      />
    </ScrollScreen>
  );
};

export default ImportScreen;
