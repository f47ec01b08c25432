import { readFile } from "node:fs/promises";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput } from "../support/scenario.js";
import { fillField, findText, pickFiles, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

const PHONE_PAGE_FILE = new URL("../../assets/generated/pdfViewer.html", import.meta.url);
const PHONE_PAGE_URL = "https://pdf-viewer.invalid/";

const pdf = await createPdf(["Welcome", "Water", "Electricity", "Gas"]);

const addManual = async ({ manager, project }, bytes) => {
  const fileKey = await manager.uploadFile(bytes, "manual.pdf");
  return manager.postBody("/manuals", { projectId: project.id, title: "Home guide", fileKey });
};

const countDarkPixels = (canvas) => {
  const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 100).length;
};

/** Checks the page's selectable text, and that its canvas has ink on it. */
const expectPageDrawn = async (viewer, pageNumber, text) => {
  const sheet = viewer.locator(`.page[data-page-number="${pageNumber}"]`);
  await expect(sheet).toContainText(text);
  await expect
    .poll(() => sheet.locator("canvas").first().evaluate(countDarkPixels))
    .toBeGreaterThan(50);
};

test("a manager uploads, renames and deletes a manual while a client watches", async ({
  scenario,
  openApp,
}) => {
  const clientPage = await openApp(scenario.client, "/manuals");
  const page = await openApp(scenario.manager, "/manuals");
  await pickFiles(page, "Upload a PDF", [
    { name: "Home_guide.pdf", mimeType: "application/pdf", buffer: pdf },
  ]);
  await pressButton(page, "Upload");
  await expect(findText(clientPage, "Home guide")).toBeVisible();

  await pressButton(page, "Edit Home guide");
  await fillField(page, "Title", "Boiler");
  await pressButton(page, "Save");
  await expect(findText(clientPage, "Boiler")).toBeVisible();

  await pressButton(page, "Edit Boiler");
  await pressButton(page, "Delete manual");
  await pressButton(page, "Delete");
  await expect(findText(clientPage, "No manuals yet")).toBeVisible();
});

test("an opened manual is marked as kept and renders again offline", async ({
  scenario,
  openApp,
}) => {
  await addManual(scenario, pdf);
  const page = await openApp(scenario.client, "/manuals", { serviceWorkers: "allow" });
  await pressButton(page, /Home guide/);
  await expect(findText(page, "Page 1 of 4")).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await pressButton(page, "Back");
  await pressButton(page, /Home guide.*Available offline/);
  await expectPageDrawn(page.frameLocator("iframe"), 1, "Welcome");
  await pressButton(page, "Next page");
  await expect(findText(page, "Page 2 of 4")).toBeVisible();
  await expectPageDrawn(page.frameLocator("iframe"), 2, "Water");
});

test("a damaged PDF gives a message and a retry, and is not kept", async ({
  scenario,
  openApp,
}) => {
  await addManual(scenario, pdf.subarray(0, 300));
  const page = await openApp(scenario.client, "/manuals");
  await pressButton(page, /Home guide/);
  await expect(page.getByText("This PDF is damaged.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Home guide/ })).not.toContainText(
    "Available offline",
  );
});

test.describe("with a connection that drops", () => {
  let shouldDropDownload;
  const dropDownloadHalfway = (request, response, next) => {
    if (!shouldDropDownload || !request.path.startsWith("/files/")) return next();
    response.writeHead(200, { "Content-Length": pdf.length });
    return response.write(pdf.subarray(0, pdf.length / 2), () => response.destroy());
  };
  test.use({ serverOptions: { adapters: { middleware: [dropDownloadHalfway] } } });

  test("a download cut off halfway gives a message, and a retry opens it", async ({
    scenario,
    openApp,
  }) => {
    await addManual(scenario, pdf);
    shouldDropDownload = true;
    const page = await openApp(scenario.client, "/manuals");
    await pressButton(page, /Home guide/);
    await expect(findText(page, "The download did not finish. Try again.")).toBeVisible();

    shouldDropDownload = false;
    await pressButton(page, "Try again");
    await expectPageDrawn(page.frameLocator("iframe"), 1, "Welcome");
  });
});

test("a case's PDF opens in the same viewer and can be saved", async ({ scenario, openApp }) => {
  const { client, unit } = scenario;
  const fileKeys = [await client.uploadFile(pdf, "Quote 50% & más.pdf")];
  const { id } = await client.postBody("/cases", buildCaseInput(unit, { fileKeys }));
  const page = await openApp(client, `/cases/${id}`);
  await pressButton(page, /Quote 50%/);
  await expect(findText(page, "Page 1 of 4")).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Share or save"),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Quote 50/);
  expect(await readFile(await download.path())).toEqual(pdf);
});

test("the page that phones load renders a manual with no network", async ({ page, context }) => {
  const html = await readFile(PHONE_PAGE_FILE);
  await context.setOffline(true);
  await page.route(PHONE_PAGE_URL, (route) =>
    route.fulfill({ contentType: "text/html", body: html }),
  );
  const events = [];
  await page.exposeFunction("recordMessage", (message) => events.push(JSON.parse(message)));
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (data) => recordMessage(data) }",
  );
  await page.goto(PHONE_PAGE_URL);
  await expect.poll(() => events).toEqual([{ type: "ready" }]);

  for (const chunk of pdf.toString("base64").match(/.{1,1024}/g)) {
    await page.evaluate((base64) => window.pdfViewer.appendChunk(base64), chunk);
  }
  await page.evaluate(() => window.pdfViewer.openChunks());
  await expectPageDrawn(page, 1, "Welcome");
  await page.evaluate(() => window.pdfViewer.showPage(4));
  await expectPageDrawn(page, 4, "Gas");
  expect(events).toContainEqual({ type: "page", pageNumber: 4, pageCount: 4 });
});

test("pinching zooms in on the text between the fingers", async ({ scenario, openApp }) => {
  const { fileKey } = await addManual(scenario, pdf);
  const page = await openApp(scenario.client, `/documents/${fileKey}`, { hasTouch: true });
  await expect(findText(page, "Page 1 of 4")).toBeVisible();
  const word = page.frameLocator("iframe").getByText("Welcome");
  const { x, y, width } = await word.boundingBox();

  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, spread) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [
        { id: 0, x: x - spread, y },
        { id: 1, x: x + spread, y },
      ],
    });
  await sendTouches("touchStart", 2);
  for (const spread of [22, 30, 40, 50]) await sendTouches("touchMove", spread);

  await expect.poll(async () => (await word.boundingBox())?.width).toBeGreaterThan(2 * width);
  expect(Math.abs((await word.boundingBox()).y - y)).toBeLessThan(30);
});
