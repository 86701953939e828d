export const candidate = {
  rankOfType: "{{scoreType}} rank",
  enterRank: "Enter your rank",
  invalidRank: "Enter a whole number from 1 to {{maxRank, number}}.",
  rankBySource: {
    official: "{{scoreType}} {{rank, number}} (official)",
    estimate: "{{scoreType}} {{rank, number}} (estimate)",
    manual: "{{scoreType}} {{rank, number}} (typed in)",
  },
  official: {
    title: "Official ranks",
    prompt: "Results are out? Enter your ranks once.",
    description:
      "Copy the placement ranks (Y-SAY, Y-EA…) from your ÖSYM result. They replace the estimates. Leave the others blank.",
  },
  target: {
    title: "Target: {{name}}",
    set: "Set as target",
    remove: "Remove target",
    saved: "Target set. Follow it on Home.",
    removed: "Target removed",
    discontinued: "Your target is no longer offered: {{name}}",
    noCutoff: "It had no cut-off last year, so there is no gap to show.",
    noScore: "Calculate your {{scoreType}} score to see how close you are.",
    pointsAbove: "{{points}} points above",
    pointsBelow: "{{points}} points to go",
    reached: "You are past its latest minimum score. Keep it up!",
    reachable: "You need about {{nets}}.",
    unreachable: "With this diploma contribution, even a perfect paper falls short of that score.",
    extraNet: "{{netCount, number}} more net in {{subject}}",
  },
};
