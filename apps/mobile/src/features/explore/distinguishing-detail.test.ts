import { getDistinguishingDetail } from "./distinguishing-detail";
import { buildCatalogue, buildProgramme } from "../../../dev/fixtures";

test.each([
  [{ universityCode: "1034" }, undefined],
  [{ tuition: "full" }, undefined],
  [{ name: "Matematik (UOLP)" }, "Matematik"],
  [{ faculty: "Eğitim Fakültesi" }, "Fen Fakültesi"],
  [{}, "101190000"],
])("beside a programme that differs by %j the detail is %p", (overrides, expected) => {
  const programmes = [buildProgramme(), buildProgramme({ code: "101190009", ...overrides })];

  expect(getDistinguishingDetail(buildCatalogue({ programmes }), programmes[0])).toBe(expected);
});
