export const settings = {
  disclaimer: "Sıram is unofficial. It promises no placement and submits nothing to ÖSYM.",
  theme: {
    title: "Theme",
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  language: {
    title: "Language",
    system: "Device",
    tr: "Türkçe",
    en: "English",
  },
  catalogue: {
    title: "Score data",
    year: "Catalogue year",
    yearAndVersion: "{{dataYear}} (version {{catalogueVersion}})",
    notDownloaded: "Not downloaded yet",
    programmes: "Programmes",
    lastUpdate: "Last update",
    check: "Check for update",
  },
  topic: {
    privacy: {
      title: "Data protection (KVKK)",
      summary: "Everything stays on this device",
    },
    sources: {
      title: "Data sources",
      summary: "ÖSYM and YÖK Atlas",
    },
  },
  section: {
    collection: {
      title: "We collect nothing",
      text: "There are no accounts, adverts or analytics. Sıram collects and shares no personal data.",
    },
    storage: {
      title: "Your data stays with you",
      text: "Your answers, grade, ranks, lists and settings are stored only on this device, and are left out of cloud backups. A list leaves it only when you share it.",
    },
    network: {
      title: "What uses the internet",
      text: "The app only asks for the catalogue's version and downloads the catalogue. As with any connection, your IP address reaches the server, which does not record it.",
    },
    control: {
      title: "You are in control",
      text: "“Delete all my data”, or removing the app, erases everything. We have no copy to restore.",
    },
    programmes: {
      title: "Programmes and cut-offs",
      text: "Quotas, scores, ranks and conditions come from ÖSYM's tables and YÖK Atlas, for the general quota in the first round. ÖSYM's current guide always prevails.",
    },
    coefficients: {
      title: "Scores and ranks",
      text: "ÖSYM publishes no coefficients, so ours are fitted to real results on YÖK Atlas. Ranks come from ÖSYM's score distributions and cut-offs. Both change every year, and DİL is fitted to the English paper.",
    },
    translations: {
      title: "English names",
      text: "English department names and search abbreviations were written by an AI model and are unofficial.",
    },
  },
  deleteData: {
    title: "Delete all my data",
    summary: "Calculations, lists and settings",
    confirmTitle: "Delete all your data?",
    confirmMessage:
      "Your calculations, lists, ranks, target and settings will be deleted for good. Downloaded score data is kept.",
    confirm: "Delete everything",
    done: "All your data was deleted.",
    failed: "Your data could not be deleted. Try again.",
  },
};
