import { DEFAULT_LANGUAGE, LANGUAGES } from "../../rules/languages.js";
import { assertInReach } from "../access/reach.js";
import { getTranslator } from "../i18n.js";
import { MANAGED_PROJECT_REACH, PROJECT_REACH } from "../projects/projectStore.js";
import { findChecklist, upsertChecklist } from "./checklistStore.js";

const DRY_ROOM_ITEMS = {
  walls: "paint",
  floor: "flooring",
  window: "windows",
  sockets: "electrical",
};

/** `items` maps each item's key in locales/ to the category of the case that its defect opens. */
const STANDARD_ROOMS = [
  {
    key: "entrance",
    location: "entrance",
    items: { frontDoor: "carpentry", intercom: "electrical", breakers: "electrical" },
  },
  { key: "livingRoom", location: "living_room", items: DRY_ROOM_ITEMS },
  {
    key: "kitchen",
    location: "kitchen",
    items: {
      worktop: "carpentry",
      sink: "plumbing",
      tiles: "flooring",
      sockets: "electrical",
      gasPoint: "gas",
      window: "windows",
    },
  },
  {
    key: "laundry",
    location: "laundry",
    items: { washerPoint: "plumbing", waterHeater: "gas", floorDrain: "plumbing" },
  },
  {
    key: "mainBedroom",
    location: "bedroom",
    items: { wardrobe: "carpentry", ...DRY_ROOM_ITEMS },
  },
  {
    key: "otherBedrooms",
    location: "bedroom",
    items: { wardrobe: "carpentry", ...DRY_ROOM_ITEMS },
  },
  {
    key: "bathrooms",
    location: "bathroom",
    items: { toilet: "plumbing", basin: "plumbing", shower: "plumbing", tiles: "flooring" },
  },
];
const STANDARD_METERS = ["water", "electricity", "gas"];
const STANDARD_KEYS = ["frontDoor", "interior", "mailbox", "accessCard"];

const buildStandardChecklist = (t) => ({
  rooms: STANDARD_ROOMS.map(({ key, location, items }) => ({
    name: t(`standardChecklist.rooms.${key}`),
    location,
    items: Object.entries(items).map(([itemKey, category]) => ({
      name: t(`standardChecklist.items.${itemKey}`),
      category,
    })),
  })),
  meters: STANDARD_METERS.map((key) => t(`standardChecklist.meters.${key}`)),
  keys: STANDARD_KEYS.map((key) => t(`standardChecklist.keys.${key}`)),
});

const listStandardNames = (language) =>
  buildStandardChecklist(getTranslator(language))
    .rooms.flatMap((room) => [room, ...room.items])
    .map(({ name }) => name);

const buildCanonicalNames = () => {
  const defaultNames = listStandardNames(DEFAULT_LANGUAGE);
  return new Map(
    LANGUAGES.flatMap((language) =>
      listStandardNames(language).map((name, index) => [name, defaultNames[index]]),
    ),
  );
};

const CANONICAL_NAMES = buildCanonicalNames();

/** Gives a standard room or item the same name in every language. Other names are unchanged. */
export const getCanonicalName = (name) => CANONICAL_NAMES.get(name) ?? name;

/** The project's checklist, or the standard one in `actor`'s language if it has saved none. */
export const loadChecklist = (db, actor, projectId) =>
  findChecklist(db, projectId) ?? buildStandardChecklist(getTranslator(actor.language));

export const getChecklist = (db, actor, projectId) => {
  assertInReach(db, actor, PROJECT_REACH, projectId);
  return loadChecklist(db, actor, projectId);
};

export const saveChecklist = (db, actor, projectId, checklist) => {
  assertInReach(db, actor, MANAGED_PROJECT_REACH, projectId);
  upsertChecklist(db, projectId, checklist);
  return checklist;
};
