/** Reports of the last two weeks, oldest first. The two potholes are 20 m apart. */
export const RECENT_REPORTS = [
  {
    daysAgo: 13,
    category: "litter",
    description: "Des sacs-poubelle sont éventrés derrière les Halles.",
    position: { lat: 47.41168, lon: 0.97964 },
    outcome: "resolved",
    handlingDays: 1,
  },
  {
    daysAgo: 11,
    category: "green_space",
    description: "Les ronces du terrain voisin envahissent mon jardin.",
    position: { lat: 47.41621, lon: 0.97805 },
    outcome: "rejected",
    lastReply:
      "Ce lieu est une propriété privée : la mairie ne peut pas y intervenir. Nous avons prévenu le propriétaire.",
  },
  {
    daysAgo: 10,
    category: "lighting",
    description:
      "La lanterne à l’angle de la rue des Orfèvres ne s’allume plus.",
    position: { lat: 47.41344, lon: 0.98141 },
    outcome: "resolved",
    handlingDays: 3,
  },
  {
    daysAgo: 8,
    category: "other",
    description: "Un potelet est arraché rue Foch, devant la boulangerie.",
    position: { lat: 47.41217, lon: 0.98399 },
    outcome: "in_progress",
  },
  {
    daysAgo: 7,
    category: "green_space",
    description:
      "Une grosse branche est tombée en travers de l’allée du parc. Les poussettes ne passent plus.",
    position: { lat: 47.41181, lon: 0.97457 },
    outcome: "resolved",
    handlingDays: 2,
    illustrationNames: ["problem-branch"],
  },
  {
    daysAgo: 5,
    category: "graffiti",
    description: "Un grand tag rose est apparu sur le mur de l’ancien four.",
    position: { lat: 47.41367, lon: 0.98055 },
    outcome: "in_progress",
    illustrationNames: ["problem-graffiti"],
  },
  {
    daysAgo: 4,
    category: "pothole",
    description:
      "Nid-de-poule profond rue des Tanneurs. Les cyclistes font un écart pour l’éviter.",
    position: { lat: 47.41061, lon: 0.97969 },
    outcome: "in_progress",
    illustrationNames: ["problem-pothole"],
  },
  {
    daysAgo: 3,
    category: "lighting",
    description:
      "Un lampadaire est éteint quai des Lavandières et sa vitre est cassée.",
    position: { lat: 47.40988, lon: 0.98024 },
    outcome: "in_progress",
    illustrationNames: ["problem-lighting"],
  },
  {
    daysAgo: 2,
    category: "green_space",
    description: "Le portillon de l’aire de jeux ne se referme plus.",
    position: { lat: 47.41567, lon: 0.98169 },
    outcome: "received",
  },
  {
    daysAgo: 1,
    category: "pothole",
    description:
      "Un trou plein d’eau s’agrandit au milieu de la rue des Tanneurs.",
    position: { lat: 47.41063, lon: 0.97995 },
    outcome: "received",
    illustrationNames: ["problem-pothole"],
  },
  {
    daysAgo: 0.25,
    category: "lighting",
    description: "Le projecteur du parvis de l’église ne fonctionne plus.",
    position: { lat: 47.41323, lon: 0.98411 },
    outcome: "received",
  },
  {
    daysAgo: 0.05,
    category: "litter",
    description:
      "Un matelas, des sacs et un carton bloquent le trottoir, rue du Grenier-à-Sel.",
    position: { lat: 47.41147, lon: 0.98383 },
    outcome: "received",
    illustrationNames: ["problem-litter"],
  },
];
