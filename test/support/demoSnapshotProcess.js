// Jest cannot load the server's ES modules, so its global setup runs this script.
import { saveDemoSnapshot } from "./demoSnapshot.js";

await saveDemoSnapshot(process.env.DEMO_SNAPSHOT_DIRECTORY);
