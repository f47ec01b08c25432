import { Fragment } from "react";
import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import CaseCard from "../../components/cases/CaseCard.js";
import Button from "../../components/common/Button.js";
import Card from "../../components/common/Card.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Text from "../../components/common/Text.js";
import QueryState from "../../components/layout/QueryState.js";
import WarrantyCard from "../../components/warranties/WarrantyCard.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors } from "../../styles/index.js";
import { PREVIEW_COUNT } from "./useUnitQueries.js";

const EmptyCard = ({ message }) => (
  <Card variant="flat">
    <Text color={colors.muted}>{message}</Text>
  </Card>
);

/** The loaded pages of `query` under `title`. An empty list shows only with an `emptyMessage`. */
const PagedSection = ({ title, query, renderItem, emptyMessage }) => {
  const { t } = useTranslation();
  if (!emptyMessage && !query.data?.length) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <QueryState query={query}>
        {(items) => items.map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)}
      </QueryState>
      {query.data?.length === 0 && <EmptyCard message={emptyMessage} />}
      {query.hasNextPage && (
        <Button
          title={t("common.showMore")}
          variant="plain"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};

const renderCase = (caseRecord) => <CaseCard caseRecord={caseRecord} />;

export const UnitCases = ({ unit, openQuery, finishedQuery }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return (
    <>
      <PagedSection
        title={t("workload.openCases")}
        query={openQuery}
        renderItem={renderCase}
        emptyMessage={t("units.noOpenCases")}
      />
      {unit.owners.length > 0 && (
        <Button
          title={t("cases.new")}
          icon="add"
          variant="secondary"
          onPress={() => openLink(`/cases/new?unitId=${unit.id}`)}
        />
      )}
      <PagedSection
        title={t("units.finishedCases")}
        query={finishedQuery}
        renderItem={renderCase}
      />
    </>
  );
};

const renderAppointment = (appointment) => <AppointmentRow appointment={appointment} />;

export const UnitAppointments = ({ unit, upcomingQuery, pastQuery }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const bookingLink = `/appointments/book?projectId=${unit.projectId}&unitId=${unit.id}`;
  return (
    <>
      <PagedSection
        title={t("units.upcomingAppointments")}
        query={upcomingQuery}
        renderItem={renderAppointment}
        emptyMessage={t("units.noAppointments")}
      />
      {unit.owners.length > 0 && (
        <Button
          title={t("units.book")}
          icon="add"
          variant="secondary"
          onPress={() => openLink(bookingLink)}
        />
      )}
      <PagedSection
        title={t("units.pastAppointments")}
        query={pastQuery}
        renderItem={renderAppointment}
      />
    </>
  );
};

export const UnitWarranties = ({ unit, query }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();

  const renderItems = (items) => (
    <>
      {items.length === 0 && <EmptyCard message={t("units.noWarranties")} />}
      {items.slice(0, PREVIEW_COUNT).map((item) => (
        <WarrantyCard key={item.id} item={item} />
      ))}
      <Button
        title={
          items.length > PREVIEW_COUNT
            ? t("units.allWarranties", { total: items.length })
            : t("units.openWarranties")
        }
        variant="secondary"
        onPress={() => openLink(`/warranties?unitId=${unit.id}`)}
      />
    </>
  );

  return (
    <>
      <SectionLabel>{t("warranties.title")}</SectionLabel>
      <QueryState query={query}>{renderItems}</QueryState>
    </>
  );
};
