import path from "node:path";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { PALETTE } from "../../rules/palette.js";
import { drawSitePicture } from "./pictures.js";

const FONTS_DIRECTORY = path.join(import.meta.dirname, "../../assets/fonts");
const MARGIN = 40;

/** Paragraphs by chapter, by manual title. */
const DEMO_MANUALS = {
  "Owner's manual": {
    Water: [
      "The stopcock is in the laundry, behind the white panel. Turn it clockwise to shut off the whole home.",
      "Clean the sink and shower traps every three months. Caustic drain cleaners damage their seals.",
    ],
    Electricity: [
      "The breaker panel is beside the front door. Each breaker is labelled with its room.",
      "Press the test button on the kitchen and bathroom sockets once a month.",
    ],
    Gas: [
      "If you smell gas, close the yellow valve under the hob, open the windows and call the gas company from outside.",
      "Never cover the ventilation grilles in the kitchen or the laundry.",
    ],
    "Walls and floors": [
      "Hairline cracks are normal while the building settles. Report any that is wider than a coin's edge.",
      "Pipes and cables run vertically from taps and sockets. Do not drill above or below them.",
    ],
  },
  "Maintenance calendar": {
    "Every month": ["Clear the balcony drain.", "Wash the filter of the kitchen extractor."],
    "Every year": ["Have the water heater serviced.", "Renew cracked silicone in the bathrooms."],
  },
  "Rules for common areas": {
    "Moving in": ["Reserve the service lift two days ahead. Moves run from 08:00 to 16:00."],
    "Pool and terrace": ["Both open from 06:00 to 21:00. Children need an adult with them."],
  },
};

const renderManual = ({ title, chapters, coverPicture }) => {
  const pdf = new PDFDocument({ size: "A5", margin: MARGIN });
  pdf.registerFont("bold", path.join(FONTS_DIRECTORY, "Jost-Bold.ttf"));
  pdf.registerFont("medium", path.join(FONTS_DIRECTORY, "Jost-Medium.ttf"));

  pdf.image(coverPicture, 0, 0, { width: pdf.page.width });
  pdf.font("bold", 32).fillColor(PALETTE.ink).text(title, MARGIN, 380);
  pdf.font("medium", 18).fillColor(PALETTE.teal).text("A guide for owners");

  for (const [heading, paragraphs] of Object.entries(chapters)) {
    pdf.addPage().rect(MARGIN, MARGIN, 48, 5).fill(PALETTE.amber);
    pdf.font("bold", 26).fillColor(PALETTE.teal).text(heading, MARGIN, 60);
    pdf.font("medium", 16).fillColor(PALETTE.ink);
    for (const paragraph of paragraphs) pdf.moveDown().text(paragraph);
  }
  pdf.end();
  return buffer(pdf);
};

export const seedManuals = async (demo) => {
  const { manager } = demo.users;
  const coverPicture = await drawSitePicture({
    frameFloors: 8,
    wallFloors: 8,
    isFinished: true,
    skyIndex: 0,
  });
  demo.setDay(-20);
  for (const [title, chapters] of Object.entries(DEMO_MANUALS)) {
    const pdf = await renderManual({ title, chapters, coverPicture });
    const fileKey = await manager.uploadFile(pdf, `${title}.pdf`);
    for (const project of Object.values(demo.projects)) {
      await manager.postBody("/manuals", { projectId: project.id, title, fileKey });
    }
  }
};
