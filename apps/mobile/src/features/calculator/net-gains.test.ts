import { calculateNetGains } from "./net-gains";

// One point is worth 1,000 ranks, and the diploma contributes 60.
const MODEL = {
  base: 200,
  weights: { physics: 2, math: 3 },
  subjects: [
    { code: "physics", questionCount: 14 },
    { code: "math", questionCount: 40 },
  ],
  rankTable: {
    points: [
      { score: 560, rank: 1 },
      { score: 260, rank: 300_001 },
    ],
  },
};

function listGains(nets, model = MODEL) {
  return calculateNetGains({ nets, diplomaGrade: 100, placedLastYear: false }, model).map(
    ({ subject, pointGain, rankGain }) => [subject.code, pointGain, rankGain],
  );
}

test("values one more net in points and ranks, best subject first", () => {
  expect(listGains({ physics: 5, math: 20 })).toEqual([
    ["math", 3, 3_000],
    ["physics", 2, 2_000],
  ]);
});

test("leaves out a subject with no net left to gain", () => {
  expect(listGains({ physics: 13, math: 40 })).toEqual([["physics", 2, 2_000]]);
});

test("has no rank gain below the rank table", () => {
  expect(listGains({ physics: 14, math: -10 })).toEqual([["math", 3, null]]);
});

test("counts only the points up to the maximum raw score", () => {
  expect(listGains({ physics: 14 }, { ...MODEL, base: 471 })).toEqual([["math", 1, 1_000]]);
});

test("lists nothing at the maximum raw score", () => {
  expect(listGains({}, { ...MODEL, base: 500 })).toEqual([]);
});
