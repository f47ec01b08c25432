import { fireEvent, render, screen } from "@testing-library/react-native";
import PendingCaseCard from "../../components/cases/PendingCaseCard.js";
import { TranslationProvider } from "../../hooks/useTranslation.js";
import { createI18n } from "../../locales/index.js";

jest.mock("../../context/RouterContext.js", () => ({ useRouter: () => ({}) }));
jest.mock("../../context/ServicesContext.js", () => ({ useServices: () => ({}) }));

const i18n = createI18n();

const buildRefusedCard = (id) => (
  <TranslationProvider i18n={i18n}>
    <PendingCaseCard
      item={{ id, status: "refused", body: { title: id }, preview: { unit: { code: "T1-101" } } }}
    />
  </TranslationProvider>
);

test("the discard sheet closes when its row is recycled for another case", async () => {
  const sheetTitle = i18n.t("common.discardTitle");
  render(buildRefusedCard("first"));
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  await screen.findByText(sheetTitle);

  screen.rerender(buildRefusedCard("second"));

  expect(screen.queryByText(sheetTitle)).toBeNull();
});
