import { buildMenuItems } from "../../navigation/menu.js";
import { SYSTEM_ROLES } from "../../rules/permissions.js";

test.each([
  ["client", "cases", "Cases"],
  ["client", "appointments", "Appointments"],
  ["representative", "cases", "CaseQueue"],
  ["representative", "appointments", "Agenda"],
])("a %s sees the %s badge only on %s", (roleKey, badge, expectedName) => {
  const items = buildMenuItems(SYSTEM_ROLES[roleKey].permissions);

  expect(items.filter((item) => item.badge === badge)).toMatchObject([{ name: expectedName }]);
});
