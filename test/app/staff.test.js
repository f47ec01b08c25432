import { fireEvent, screen } from "@testing-library/react-native";
import { Axios } from "axios";
import { navigationRef } from "../../navigation/router.js";
import { emitLink, pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

const pickDayOfNextMonth = async (dayOfMonth) => {
  await pressButton("Next month");
  fireEvent.press(await screen.findByRole("radio", { name: new RegExp(`day ${dayOfMonth} `) }));
};

test("Assign to me takes an unassigned case", async () => {
  const { manager } = demo.users;
  await renderApp(demo, manager, `/cases/${demo.cases.heater.id}`);

  await pressButton("Assign to me");

  expect(await screen.findByLabelText(`Assignee: ${manager.fullName}`)).toBeOnTheScreen();
});

test("a case leads to its unit's page", async () => {
  await renderApp(demo, demo.users.representative, `/cases/${demo.cases.leak.id}`);

  await pressButton("Open unit T1-302");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "Unit",
    params: { unitId: demo.units["T1-302"].id },
  });
});

test("a queue with no matches offers to clear its filters", async () => {
  await renderApp(demo, demo.users.manager, "/queue?view=unassigned&type=complaint");

  await pressButton("Clear filters");

  expect(await screen.findByText(demo.cases.heater.title)).toBeOnTheScreen();
});

test("the agenda goes to the day picked in its calendar", async () => {
  await renderApp(demo, demo.users.manager, "/agenda");

  await pressButton("Go to a day");
  await pickDayOfNextMonth(20);

  expect(await screen.findByText("Nobody is booked that day")).toBeOnTheScreen();
});

test("Add slots starts from the day picked in Availability", async () => {
  await renderApp(demo, demo.users.manager, "/availability");

  await pickDayOfNextMonth(20);
  await pressButton("Add slots");

  expect(await screen.findByText(/^On 20 .*, starting at:$/)).toBeOnTheScreen();
});

test("a screen opens on the project last chosen on another", async () => {
  const { name } = demo.projects.building;
  await renderApp(demo, demo.users.manager, "/availability");

  fireEvent.press(await screen.findByRole("tab", { name }));
  await emitLink("lintel://manuals");

  await screen.findByText("Upload a PDF");
  expect(await screen.findByRole("tab", { name })).toBeSelected();
});

test("Warranties requests no units before its project is known", async () => {
  const requestSpy = jest.spyOn(Axios.prototype, "request");
  await renderApp(demo, demo.users.manager, `/warranties?projectId=${demo.projects.building.id}`);

  await screen.findAllByText(/^T2-/);

  const [firstRequest] = requestSpy.mock.calls.find(([{ url }]) => url === "/units");
  requestSpy.mockRestore();
  expect(firstRequest.params.projectId).toBe(demo.projects.building.id);
});
