export const home = {
  dataYear: "{{year}} data",
  welcome: "Welcome",
  latestCalculation: "Your latest calculation",
  preparingData: "Getting score data ready…",
  unreadableData:
    "Some saved data could not be opened. It is kept on your device; updating the app may bring it back.",
  countdown: {
    upcoming: "Time left to YKS {{year}}",
    exam: "YKS {{year}}",
    day_one: "day",
    day_other: "days",
    hour_one: "hour",
    hour_other: "hours",
    underWay: "The exam is under way",
    underWayMessage: "Take a deep breath. Good luck!",
    completed: "Exam completed",
    completedMessage: "Well done. Now for your list.",
  },
  tile: {
    calculator: {
      title: "Calculator",
      description: "Your rank in 5 steps",
    },
    robot: {
      title: "Robot",
      description: "24 picks for your rank",
    },
    department: {
      title: "Department search",
      description_zero: "Minimum scores",
      description: "{{count, number}} departments",
    },
    university: {
      title: "University list",
      description_zero: "State and foundation",
      description: "{{count, number}} universities",
    },
    city: {
      title: "City search",
      description: "Explore by city",
    },
    lists: {
      title: "My lists",
      description_zero: "Start your first list",
      description_one: "{{count}} list",
      description_other: "{{count}} lists",
    },
  },
};
