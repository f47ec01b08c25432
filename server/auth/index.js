import { addDuration, DAY_MS, HOUR_MS } from "../../rules/time.js";
import { signInPageRoutes } from "./pageRoutes.js";
import { sessionRoutes } from "./routes.js";
import { SESSION_IDLE_TIMEOUT_MS } from "./sessions.js";
import { deleteSessionsUnusedSince, deleteSignInsBefore } from "./store.js";

const deleteExpiredCredentials = ({ db, clock }) =>
  db.write(() => {
    deleteSignInsBefore(db, addDuration(clock.now(), -DAY_MS));
    deleteSessionsUnusedSince(db, addDuration(clock.now(), -SESSION_IDLE_TIMEOUT_MS));
  });

export default {
  routes: [...signInPageRoutes, ...sessionRoutes],
  jobs: [{ name: "deleteExpiredCredentials", intervalMs: HOUR_MS, run: deleteExpiredCredentials }],
};
