import { drawSitePicture } from "./pictures.js";

/** Oldest first. */
const NEWS_ITEMS = {
  gardens: {
    project: "delivered",
    day: -20,
    title: "The gardens are open",
    body: "The lawn has taken root, so the gardens and the playground are now open every day from 7:00 to 21:00.\n\nPlease keep dogs on a lead near the new flower beds.",
    picture: { frameFloors: 8, wallFloors: 8, isFinished: true },
  },
  showFlat: {
    project: "building",
    day: -12,
    title: "Choose your finishes at the show flat",
    body: "Samples of the floors, worktops and tiles are on display at the show flat. Book a visit under Appointments to see them.",
  },
  waterTanks: {
    project: "delivered",
    day: -4,
    title: "The water tanks have been cleaned",
    body: "The six-monthly cleaning is complete. Let each tap run for a minute if the water looks cloudy.",
  },
  brickwork: {
    project: "building",
    day: -2,
    title: "Brickwork reaches the fifth floor",
    body: "The outer walls of Tower 2 are now complete up to the fifth floor, on schedule.\n\nWindow frames follow two floors behind. We expect to close the eighth floor next month, and plumbing and wiring start soon after.",
    picture: { frameFloors: 8, wallFloors: 5 },
  },
};

/** Sets `demo.news`, by the keys of NEWS_ITEMS. */
export const seedNews = async (demo) => {
  const { manager } = demo.users;
  demo.news = {};
  for (const [key, { project, day, picture, ...text }] of Object.entries(NEWS_ITEMS)) {
    demo.setDay(day);
    const imageKey =
      picture && (await manager.uploadFile(await drawSitePicture(picture), `${key}.jpg`));
    demo.news[key] = await manager.postBody("/news", {
      ...text,
      projectId: demo.projects[project].id,
      imageKey,
    });
  }
};
