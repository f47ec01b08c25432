import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addCalendarDays } from "../../rules/time.js";
import { deviceCalendar, resetDeviceCalendar } from "./fakes/calendar.js";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();
let appointment;

const listEvents = () => [...deviceCalendar.events.values()];
const cancelAsStaff = () => demo.users.manager.api.post(`/appointments/${appointment.id}/cancel`);
const openAppointment = () => renderApp(demo, demo.users.sofia, `/appointments/${appointment.id}`);

const addToCalendar = async () => {
  const app = await openAppointment();
  await pressButton("Add to calendar");
  await screen.findByText("In your calendar");
  return app;
};

beforeEach(async () => {
  resetDeviceCalendar();
  const { api } = demo.users.sofia;
  const { items } = await api.get("/slots", {
    projectId: demo.projects.delivered.id,
    type: "visit",
    from: addCalendarDays(new Date().toISOString(), 21),
  });
  appointment = await api.post("/appointments", { slotId: items[0].id });
});

afterEach(() => cancelAsStaff());

test("acceptance check 4: the calendar event appears, and goes on cancellation", async () => {
  await addToCalendar();
  expect(listEvents()).toMatchObject([
    {
      calendarId: "personal",
      title: "Site visit · Altos del Parque",
      startDate: appointment.startsAt,
      endDate: appointment.endsAt,
      timeZone: "America/Bogota",
    },
  ]);

  await pressButton("Cancel");
  await pressButton("Cancel appointment");
  await waitFor(() => expect(listEvents()).toEqual([]));
});

test("rescheduling moves the event and keeps its title", async () => {
  await addToCalendar();
  const [{ id, title }] = listEvents();
  await pressButton("Reschedule");
  fireEvent.press((await screen.findAllByRole("radio", { name: /^\d\d:\d\d/ })).at(-1));
  await pressButton("Move booking");

  await waitFor(() => expect(listEvents()[0].startDate).not.toBe(appointment.startsAt));
  const { startsAt } = await demo.users.sofia.api.get(`/appointments/${appointment.id}`);
  expect(listEvents()).toMatchObject([{ id, title, startDate: startsAt }]);
});

test("a cancellation by staff while the app is closed removes the event at next start", async () => {
  const { unmount } = await addToCalendar();
  unmount();
  await cancelAsStaff();
  await renderApp(demo, demo.users.sofia);
  await waitFor(() => expect(listEvents()).toEqual([]));
});

test("an event that the user deleted can be added again", async () => {
  const { unmount } = await addToCalendar();
  unmount();
  deviceCalendar.events.clear();
  await addToCalendar();
  await waitFor(() => expect(listEvents()).toHaveLength(1));
});

test("with permission denied the booking stays and the user is told", async () => {
  deviceCalendar.isGranted = false;
  await openAppointment();
  await pressButton("Add to calendar");
  expect(await screen.findByText(/^The event was not added/)).toBeOnTheScreen();
  expect(screen.getByText("Booked")).toBeOnTheScreen();
  expect(listEvents()).toEqual([]);
});

test("an event that the calendar fails to save is reported, and can be retried", async () => {
  deviceCalendar.isWritable = false;
  await openAppointment();
  await pressButton("Add to calendar");
  await screen.findByText("Something went wrong. Try again.");
  deviceCalendar.isWritable = true;
  await pressButton("Add to calendar");
  await waitFor(() => expect(listEvents()).toHaveLength(1));
});

test("a phone with no calendar account is told so", async () => {
  deviceCalendar.calendars = [];
  await openAppointment();
  await pressButton("Add to calendar");
  expect(await screen.findByText(/this phone has no calendar to write to/)).toBeOnTheScreen();
});
