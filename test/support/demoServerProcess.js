// Jest cannot load the server's ES modules, so the phone tests fork this script.
import { seedDemoData } from "../../dev/demo/index.js";
import { startTestServer } from "./testServer.js";

const sendMail = async (mail) => process.send({ mail });
const server = await startTestServer({ now: null, adapters: { mailer: { sendMail } } });
const { context, ...demo } = await seedDemoData(server.context, server.url);
process.send({ demo });
process.once("disconnect", server.close);
