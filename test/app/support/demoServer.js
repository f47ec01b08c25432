import { fork } from "node:child_process";
import { once } from "node:events";
import { createApi } from "../../../services/ApiService.js";

/**
 * Runs the real server with demo data for the calling test file. Before the first test, the result
 * gains the fields of `seedDemoData`, an `api` on each user, and `inbox`.
 */
export const setUpDemoServer = () => {
  const demo = { inbox: [] };
  let serverProcess;

  beforeAll(async () => {
    serverProcess = fork(require.resolve("../../support/demoServerProcess.js"));
    await new Promise((resolve, reject) => {
      serverProcess.once("exit", (code) =>
        reject(new Error(`Demo server exited with code ${code}`)),
      );
      serverProcess.on("message", (message) => {
        if (message.mail) demo.inbox.push(message.mail);
        else resolve(Object.assign(demo, message.demo));
      });
    });
    for (const user of Object.values(demo.users)) {
      user.api = createApi({ baseUrl: demo.url, token: user.token, getLanguage: () => "en" });
    }
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, "exit");
  });

  return demo;
};
