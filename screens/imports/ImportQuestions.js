import { View } from "react-native";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import CheckRow from "../../components/common/CheckRow.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import SelectField from "../../components/forms/SelectField.js";
import Grid from "../../components/layout/Grid.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  DATE_ORDERS,
  getColumnParam,
  IMPORT_FIELDS,
  REQUIRED_IMPORT_FIELDS,
} from "../../rules/imports.js";
import { useShareDownload } from "../../services/queries/files.js";
import { useProjects } from "../../services/queries/projects.js";
import { describeCells } from "./CellMessages.js";

export const FileStep = () => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const projects = useProjects().data;
  const shareDownload = useShareDownload();
  const template = {
    path: "/admin/imports/template.csv",
    name: t("imports.templateName"),
    mime: "text/csv",
  };
  return (
    <>
      {projects?.length === 0 && (
        <Banner message={t("imports.noProjects")}>
          <MenuLinkButton name="AdminProjects" />
        </Banner>
      )}
      <SectionLabel>{t("imports.columns")}</SectionLabel>
      <Card>
        <Grid columnCount={isWide ? 3 : 1}>
          {IMPORT_FIELDS.map((field) => (
            <View key={field}>
              <Text variant="strong">{t(`importFields.${field}`)}</Text>
              <Text variant="meta">{t(`imports.fieldHints.${field}`)}</Text>
            </View>
          ))}
        </Grid>
      </Card>
      <Button
        title={t("imports.template")}
        icon="download-outline"
        variant="secondary"
        loading={shareDownload.isPending}
        onPress={() => shareDownload.mutate(template)}
      />
    </>
  );
};

export const ColumnsStep = ({ result, options, onChange }) => {
  const { t } = useTranslation();
  const headingOptions = result.headings.map((heading, index) => ({
    value: index,
    label: heading || t("imports.columnNumber", { number: index + 1 }),
  }));
  return IMPORT_FIELDS.map((field) => {
    const param = getColumnParam(field);
    const isRequired = REQUIRED_IMPORT_FIELDS.includes(field);
    return (
      <SelectField
        key={field}
        label={t(`importFields.${field}`)}
        options={
          isRequired
            ? headingOptions
            : [{ value: null, label: t("imports.notInFile") }, ...headingOptions]
        }
        value={options[param]}
        error={isRequired && options[param] === null && t("validation.importColumn")}
        onChange={(index) => onChange({ [param]: index })}
      />
    );
  });
};

export const DateOrderStep = ({ result, options, onChange }) => {
  const { t } = useTranslation();
  const [{ row, column, message }] = result.problems;
  return (
    <>
      <Banner title={describeCells(t, { rows: [row], column })} message={message} />
      <Card role="radiogroup">
        {DATE_ORDERS.map((dateOrder) => (
          <CheckRow
            key={dateOrder}
            role="radio"
            label={t(`imports.dateOrders.${dateOrder}`)}
            detail={t(`imports.dateExamples.${dateOrder}`)}
            value={options.dateOrder === dateOrder}
            onChange={() => onChange({ dateOrder })}
          />
        ))}
      </Card>
    </>
  );
};
