import sharp from "sharp";

const SKY_COLORS = ["#CFE3EC", "#EBE0CC", "#DCE2EA"];
const FLOOR_HEIGHT = 62;
const GROUND_Y = 790;

const repeatMarkup = (count, buildMarkup) =>
  Array.from({ length: count }, (_item, index) => buildMarkup(index)).join("");
const drawRect = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const renderJpeg = (markup) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${markup}</svg>`,
    ),
  )
    .jpeg({ quality: 88 })
    .toBuffer();

const drawFloor = (index, { wallFloors, isFinished }) => {
  const top = GROUND_Y - (index + 1) * FLOOR_HEIGHT;
  const slab = drawRect(290, top, 480, 10, "#EDEBE6");
  if (index >= wallFloors) {
    return (
      repeatMarkup(5, (column) => drawRect(304 + column * 109, top, 16, FLOOR_HEIGHT, "#8D9596")) +
      slab
    );
  }
  const windows = repeatMarkup(4, (column) =>
    drawRect(334 + column * 108, top + 22, 68, 28, isFinished ? "#5E93A8" : "#2C3E46"),
  );
  return drawRect(300, top, 460, FLOOR_HEIGHT, isFinished ? "#E3CDB0" : "#C86B42") + windows + slab;
};

const CRANE = `<path d="M900 790V70M520 140H1100M900 70L600 140M900 70l170 70" stroke="#E59A2B" stroke-width="14" fill="none"/>
  <path d="M660 140v70" stroke="#4A5457" stroke-width="4"/>${drawRect(610, 210, 100, 16, "#8D9596")}`;

const TREES = [150, 860, 1030]
  .map(
    (x) =>
      `${drawRect(x - 8, 700, 16, 100, "#7A5C40")}<circle cx="${x}" cy="670" r="70" fill="#5C9169"/>`,
  )
  .join("");

/** A tower with `frameFloors` floors of structure, of which the lowest `wallFloors` have walls. */
export const drawSitePicture = ({
  frameFloors,
  wallFloors = 0,
  isFinished = false,
  skyIndex = 0,
}) =>
  renderJpeg(
    drawRect(0, 0, 1200, 900, SKY_COLORS[skyIndex % SKY_COLORS.length]) +
      '<path d="M0 590l230-190 260 160 300-230 410 230v260H0z" fill="#A9C4BC"/>' +
      drawRect(0, GROUND_Y, 1200, 110, isFinished ? "#8FB584" : "#BBA784") +
      drawRect(270, GROUND_Y, 520, 26, "#9AA0A0") +
      repeatMarkup(frameFloors, (index) => drawFloor(index, { wallFloors, isFinished })) +
      (isFinished ? TREES : CRANE),
  );

const DEFECT_MARKUP = {
  leak: `<path d="M430 0v300q0 90 90 90h680" stroke="#8A9294" stroke-width="110" fill="none"/>
    <path d="M480 470q-40 70 0 80q40-10 0-80" fill="#6FA3C0"/><ellipse cx="480" cy="700" rx="300" ry="110" fill="#BDB29B"/>`,
  stain:
    '<ellipse cx="560" cy="480" rx="330" ry="220" fill="#CBC0A6"/><ellipse cx="610" cy="520" rx="190" ry="120" fill="#AFA283"/>',
  crack:
    '<path d="M250 120l170 190-40 110 220 120 30 130 260 150M600 540l190-70" stroke="#5B5549" stroke-width="12" fill="none"/>',
};

/** A tiled wall with a "leak", "stain" or "crack". */
export const drawDefectPicture = (defect) =>
  renderJpeg(
    drawRect(0, 0, 1200, 900, "#E8E3D8") +
      repeatMarkup(
        3,
        (index) =>
          drawRect((index + 1) * 300, 0, 8, 900, "#F8F6F0") +
          drawRect(0, index * 300 + 150, 1200, 8, "#F8F6F0"),
      ) +
      DEFECT_MARKUP[defect],
  );
