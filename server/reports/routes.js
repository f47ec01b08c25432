import { LANGUAGES } from "../../rules/languages.js";
import {
  reportCasesQuerySchema,
  reportExportQuerySchema,
  reportQuerySchema,
} from "../../rules/reports.js";
import { createEnumField } from "../../rules/validation.js";
import { streamDownload } from "../http/streamDownload.js";
import { getRequestLanguage } from "../i18n.js";
import { generateCsv } from "./csvExport.js";
import { buildReport } from "./figures.js";

const CASE_LIST_MODULE_URL = new URL("./caseListStore.js", import.meta.url);

const sendCsv = ({ workers, clock }, { actor, query, request, response }) => {
  const language = query.language ?? getRequestLanguage(request);
  const chunks = generateCsv(workers, { actor, query, language, now: clock.now() });
  return streamDownload(response, "cases.csv", chunks);
};

export const reportRoutes = [
  {
    method: "get",
    path: "/reports",
    permission: "report.view",
    usesWorkers: true,
    query: reportQuerySchema,
    read: ({ workers, clock }, { actor, query }) =>
      buildReport(workers, { actor, query, now: clock.now() }),
  },
  {
    method: "get",
    path: "/reports/cases",
    permission: "report.view",
    usesWorkers: true,
    query: reportCasesQuerySchema,
    read: ({ workers, clock }, { actor, query }) =>
      workers.runTask(CASE_LIST_MODULE_URL, "listReportCases", { actor, query, now: clock.now() }),
  },
  {
    method: "get",
    path: "/reports/cases.csv",
    permission: "report.view",
    usesWorkers: true,
    query: reportExportQuerySchema.shape({ language: createEnumField(LANGUAGES) }),
    respond: sendCsv,
  },
];
