import { listFilterOptions } from "./filter-options";
import { buildCatalogue } from "../../../../dev/fixtures";

const catalogue = buildCatalogue();

test("offers the known languages of instruction, translated, most common first", () => {
  expect(listFilterOptions(catalogue, "en").languages).toMatchObject([
    { value: "Türkçe", label: "Turkish" },
    { value: "İngilizce", label: "English" },
  ]);
});

test.each([
  ["en", "Law"],
  ["tr", undefined],
])("in language %s the option Hukuk has the description %p", (language, expected) => {
  const { departments } = listFilterOptions(catalogue, language);

  expect(departments.find(({ value }) => value === "Hukuk").description).toBe(expected);
});
