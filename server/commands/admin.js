import { userSchema } from "../../rules/users.js";
import { validateInput } from "../../rules/validation.js";
import { ensureAdministrator } from "../admin/administrator.js";
import { systemClock } from "../clock.js";
import { openStorage } from "../storage.js";

const [email, ...nameParts] = process.argv.slice(2);
const { value: account, errors } = validateInput(userSchema.pick(["email", "fullName"]), {
  email,
  fullName: nameParts.join(" "),
});

if (errors) {
  console.error(`Missing or invalid: ${Object.keys(errors).join(", ")}`);
  console.error('Usage: npm run admin -- <e-mail> "<name>"');
  process.exit(1);
}

const { db } = openStorage(process.env.DATA_DIR);
await db.write(() => ensureAdministrator({ db, clock: systemClock }, account));
db.close();
console.log(`${account.fullName} can now sign in as an administrator with ${account.email}.`);
