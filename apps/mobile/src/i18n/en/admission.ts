export const admission = {
  band: {
    risky: "Risky",
    balanced: "Balanced",
    safe: "Safe",
  },
  bandCount: {
    risky: "{{count}} risky",
    balanced: "{{count}} balanced",
    safe: "{{count}} safe",
  },
  status: {
    discontinued: "No longer offered",
    rankNeeded: "Rank needed",
    ineligible: "Not eligible",
    new: "New programme",
  },
  chance: "{{percent}} chance",
  notFilledLastYear: "Not filled last year",
  rankRequirement: "Needs a rank in the top {{rank, number}}",
  basis: "Your rank: {{ranks}}",
  card: {
    title: "Your chance",
    rankNeeded: "Calculate your {{scoreType}} score, or enter your official rank.",
    explain: "No guarantee. How does it work?",
  },
  guide: {
    title: "Bands and chances",
    risky: "Your rank is more than 10% behind last year's cut-off.",
    balanced: "Your rank is close to last year's cut-off.",
    safe: "Your rank is at least 20% ahead of last year's cut-off, or the programme did not fill.",
    chanceTitle: "Chance",
    chance:
      "Cut-offs move every year. From how they moved before, we estimate how likely the next one is to reach your rank. That is why a safe programme can still have a low chance.",
    caveat:
      "The chance takes your rank as exact. If your rank is an estimate, the real one may differ a lot. No placement is guaranteed.",
  },
};
