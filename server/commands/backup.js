import path from "node:path";
import { createBackup } from "../backup.js";

const [outputArgument] = process.argv.slice(2);
if (!outputArgument) {
  console.error("Usage: npm run backup -- <directory>");
  process.exit(1);
}

// npm runs scripts in the package root, and passes the caller's working directory as INIT_CWD.
const outputDirectory = path.resolve(process.env.INIT_CWD ?? "", outputArgument);
try {
  const fileCount = await createBackup(process.env.DATA_DIR, outputDirectory);
  console.log(`Backed up the database and ${fileCount} files to ${outputDirectory}.`);
} catch (error) {
  console.error(`Backup failed: ${error.message}`);
  process.exit(1);
}
