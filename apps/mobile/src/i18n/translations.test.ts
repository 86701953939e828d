import { i18n } from ".";
import { en } from "./en";
import { tr } from "./tr";

/** Replaces each text with the sorted list of its placeholders. */
function mapPlaceholders(node) {
  if (typeof node === "string") return (node.match(/\{\{.+?\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, mapPlaceholders(child)]),
  );
}

test("both languages have the same keys with the same placeholders", () => {
  expect(mapPlaceholders(tr)).toEqual(mapPlaceholders(en));
});

test("a user's text that looks like translation syntax stays text", () => {
  const name = "$t(common.back) {{count}} <b>$&";

  expect(i18n.t("lists.add.added", { name })).toBe(`Added to “${name}”`);
});
