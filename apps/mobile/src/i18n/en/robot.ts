export const robot = {
  title: "Robot",
  filterCount_one: "{{count}} filter",
  filterCount_other: "{{count}} filters",
  step: {
    rank: {
      title: "Which rank shall we use?",
      description: "Pick a calculation, or type in a rank.",
      tip: "Choose by rank, not by score: scores swing far more from year to year.",
    },
    strategy: {
      title: "How much risk?",
      description: "It sets the mix of suggestions. You can change it later.",
      tip: "You are placed in the first entry that your rank reaches, so a risky one at the top does not hurt those below.",
    },
    filters: {
      title: "What are you looking for?",
      description:
        "All optional. Abroad, open and distance programmes are left out unless you select them.",
      tip: "Start with a few departments. You can come back and add more without losing your picks.",
    },
    suggestions: {
      title: "Programmes for you",
      description: "{{querySummary}}",
    },
    save: {
      title: "Name your list",
      description: "Next, put the entries in the order that you want them.",
    },
  },
  rank: {
    scoreType: "Score type",
    example: "e.g. 50,000",
    manual: "Type in a rank",
    manualHint: "Try any rank that you like",
    showOlder: "Older calculations",
  },
  strategy: {
    balanced: {
      name: "Balanced",
      description: "Leave room for your dreams",
    },
    safe: {
      name: "Safe",
      description: "Near your rank, mostly within reach",
    },
    riskfree: {
      name: "Risk-free",
      description: "Only those with the highest chance",
    },
  },
  suggestions: {
    selected: "Selected",
    addAll: "Add all ({{count}})",
    clear: "Clear selection",
    showAll: "Show all ({{count, number}})",
    collapse: "Back to suggestions",
    shortage_zero: "No programme fits this band.",
    shortage_one: "Only one programme fits this band.",
    shortage_other: "Only {{count}} programmes fit this band.",
    loosenFilter: "Go back and loosen the “{{filter}}” filter for more.",
    noSingleFilter: "Try fewer filters or another strategy.",
  },
  save: {
    addToExisting: "Add to an existing list",
    caution:
      "List only programmes that you would attend. Being placed halves next year's diploma contribution, even if you do not enrol.",
  },
};
