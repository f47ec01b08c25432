// Jest cannot load the server's ES modules, so the phone tests fork this script.
import { readDemoRecords } from "./demoSnapshot.js";
import { startTestServer } from "./testServer.js";

const sendMail = async (mail) => process.send({ mail });
const server = await startTestServer({
  now: null,
  snapshotDirectory: process.env.DEMO_SNAPSHOT_DIRECTORY,
  adapters: { mailer: { sendMail } },
});
process.send({ demo: await readDemoRecords(server) });
process.once("disconnect", server.close);
