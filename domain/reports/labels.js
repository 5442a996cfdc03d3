// These labels are here rather than in src/i18n because the CSV export uses them too.
export const REPORT_LABELS = {
  fr: {
    categories: {
      pothole: "Nid-de-poule",
      lighting: "Éclairage",
      litter: "Déchets",
      graffiti: "Graffiti",
      green_space: "Espaces verts",
      other: "Autre",
    },
    statuses: {
      received: "Reçu",
      in_progress: "En cours",
      resolved: "Résolu",
      rejected: "Rejeté",
    },
  },
  en: {
    categories: {
      pothole: "Pothole",
      lighting: "Lighting",
      litter: "Litter",
      graffiti: "Graffiti",
      green_space: "Green spaces",
      other: "Other",
    },
    statuses: {
      received: "Received",
      in_progress: "In progress",
      resolved: "Resolved",
      rejected: "Rejected",
    },
  },
};
