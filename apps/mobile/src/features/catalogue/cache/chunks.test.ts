import { splitIntoChunks } from "./chunks";

it("keeps chunks of three-byte characters within 500 KB", () => {
  const chunks = splitIntoChunks("₺".repeat(200_000));

  expect(chunks.map((chunk) => Buffer.byteLength(chunk))).toEqual([498_000, 102_000]);
});

it("does not split a surrogate pair", () => {
  const chunks = splitIntoChunks(`${"a".repeat(165_999)}🎓b`);

  expect(chunks[1]).toBe("🎓b");
});
