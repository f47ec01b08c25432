/** Four hourly visit slots from 09:00, two days after TEST_INSTANT. */
export const buildRangeInput = (project, fields) => ({
  projectId: project.id,
  type: "visit",
  date: "2027-01-13",
  startTime: "09:00",
  endTime: "13:00",
  minutes: 60,
  capacity: 1,
  ...fields,
});

export const createSlots = async ({ admin, project }, fields) =>
  (await admin.postBody("/slots", buildRangeInput(project, fields))).items;

export const reloadSlot = async (user, { id, projectId, date }) =>
  (await user.getItems(`/slots?projectId=${projectId}&from=${date}&to=${date}`)).find(
    (slot) => slot.id === id,
  );

export const bookSlot = (user, slot, fields) =>
  user.postBody("/appointments", { slotId: slot.id, ...fields });
