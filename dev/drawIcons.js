// Redraws the committed icon files from the mark. Usage: node dev/drawIcons.js
import path from "node:path";
import sharp from "sharp";
import { PALETTE } from "../rules/palette.js";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "..");

// `markWidth` is a percentage of the icon's width. Launchers crop maskable and adaptive icons.
const ICONS = [
  { file: "assets/icons/icon.png", size: 1024, markWidth: 54 },
  { file: "assets/icons/foreground.png", size: 1024, markWidth: 40, background: "none" },
  // Android draws a notification icon from its alpha channel, and expects it to be white.
  {
    file: "assets/icons/notification.png",
    size: 96,
    markWidth: 83,
    background: "none",
    beamColor: PALETTE.onInk,
  },
  { file: "public/icons/icon-180.png", size: 180, markWidth: 54 },
  { file: "public/icons/icon-192.png", size: 192, markWidth: 54 },
  { file: "public/icons/icon-512.png", size: 512, markWidth: 54 },
  { file: "public/icons/favicon.png", size: 64, markWidth: 68, cornerRadius: 20 },
];

const buildSvg = ({
  size,
  markWidth,
  background = PALETTE.ink,
  beamColor = PALETTE.amber,
  cornerRadius = 0,
}) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}" />
    <g transform="translate(50 50) scale(${markWidth / 28}) translate(-14 -12.5)">
      <rect width="28" height="6" rx="1.5" fill="${beamColor}" />
      <rect x="3" y="8" width="6" height="17" rx="1.5" fill="${PALETTE.onInk}" />
      <rect x="19" y="8" width="6" height="17" rx="1.5" fill="${PALETTE.onInk}" />
    </g>
  </svg>`;

for (const icon of ICONS) {
  await sharp(Buffer.from(buildSvg(icon))).toFile(path.join(ROOT_DIRECTORY, icon.file));
}
