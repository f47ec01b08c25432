import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createHttpClient } from "../../dev/httpClient.js";
import { addCalendarDays } from "../../rules/time.js";
import { createBackup } from "../../server/backup.js";
import { getZonedDate } from "../../server/timeZones.js";
import { startConversation } from "../support/chat.js";
import { startProductionServer } from "../support/productionServer.js";
import { startScenario } from "../support/scenario.js";
import { createSlots } from "../support/slots.js";
import { startSmtpServer } from "../support/smtpServer.js";

const discardMail = (stream, _session, callback) => stream.on("end", callback).resume();

/**
 * Seeds the scenario into `dataDirectory`. `startServer(directory?)` runs the production entry
 * point on it, and resolves to that process with an API client for each user.
 */
export const createProcessScenario = async (t) => {
  const scenario = await startScenario(t, { now: null, onDisk: true });
  const { server, client, representative, project, unit } = scenario;
  const date = addCalendarDays(getZonedDate(server.clock.now(), project.timeZone), 3);
  const slots = await createSlots(scenario, { date, capacity: 2 });
  const { messagesPath } = await startConversation(client, representative);

  const rootDirectory = await mkdtemp(path.join(tmpdir(), "lintel-test-"));
  const dataDirectory = path.join(rootDirectory, "data");
  await createBackup(server.dataDirectory, dataDirectory);
  const smtpServer = await startSmtpServer({ onData: discardMail });
  const serverProcesses = [];
  t.after(async () => {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")));
    await smtpServer.close();
    await rm(rootDirectory, { recursive: true });
  });

  const startServer = async (directory = dataDirectory) => {
    const serverProcess = await startProductionServer({
      DATA_DIR: directory,
      SMTP_URL: smtpServer.url,
    });
    serverProcesses.push(serverProcess);
    const connectUser = ({ token }) => createHttpClient(serverProcess.url, token);
    return {
      ...serverProcess,
      dataDirectory: directory,
      client: connectUser(client),
      neighbor: connectUser(scenario.neighbor),
      representative: connectUser(representative),
    };
  };
  return { rootDirectory, dataDirectory, unit, slots, messagesPath, startServer };
};
