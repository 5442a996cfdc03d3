const WEEKLY_MARKETS = Array.from({ length: 6 }, (_, weekIndex) => ({
  id: `marche-du-samedi-${weekIndex + 1}`,
  title: "Marché du samedi",
  category: "market",
  schedule: {
    inDays: weekIndex * 7,
    weekday: "sat",
    from: "08:00",
    to: "13:00",
  },
  placeKey: "marketSquare",
  scene: "market",
  priceText: "Accès libre",
  description:
    "Maraîchers, fromagers, poissonniers et fleuristes : **quarante-deux étals** vous attendent sur la place et sous les Halles.\n\nLe stationnement est gratuit toute la matinée.",
}));

export const MUNICIPAL_EVENTS = [
  ...WEEKLY_MARKETS,
  {
    id: "accueil-nouveaux-habitants",
    title: "Accueil des nouveaux habitants",
    category: "municipal",
    schedule: { inDays: -2, from: "18:30", to: "20:00" },
    placeKey: "townHall",
    scene: "town-hall",
    priceText: "Gratuit",
    description:
      "L’équipe municipale vous présente la ville et ses services, puis vous invite à partager le verre de l’amitié.",
  },
  {
    id: "heure-du-conte",
    title: "L’heure du conte",
    category: "family",
    schedule: { inDays: 0, from: "17:00", to: "17:45" },
    placeKey: "library",
    scene: "library",
    priceText: "Gratuit",
    description:
      "Loups, géants et petites souris : les bibliothécaires racontent leurs albums préférés.\n\n**De 3 à 7 ans**, avec un adulte.",
  },
  {
    id: "visite-du-beffroi",
    title: "Visite guidée du beffroi",
    category: "culture",
    schedule: { inDays: 1, from: "14:30", to: "16:00" },
    placeKey: "belfrySquare",
    scene: "belfry",
    organiser: "Office de tourisme",
    priceText: "4 €, gratuit pour les moins de 12 ans",
    description:
      "Gravissez les **187 marches** de la tour restaurée, découvrez le carillon et profitez de la vue sur la vallée.\n\nDix-huit places, sur [réservation](https://tourisme.clairvallon.example.org/beffroi).",
  },
  {
    id: "piscine-en-fete",
    title: "Nocturne en famille aux Ondines",
    category: "sport",
    schedule: { inDays: 3, from: "18:00", to: "21:00" },
    placeKey: "pool",
    scene: "pool",
    priceText: "3 € par personne",
    description:
      "Parcours gonflable, relais et baptêmes de plongée. Les enfants de moins de 10 ans sont accompagnés d’un adulte.",
  },
  {
    id: "reunion-rue-foch",
    title: "Réunion publique : travaux de la rue Foch",
    category: "municipal",
    schedule: { inDays: 2, weekday: "tue", from: "18:30", to: "20:00" },
    placeKey: "townHall",
    scene: "roadworks",
    description:
      "Bernard Rousseau, adjoint aux travaux, présente le calendrier du chantier et répond aux riverains et aux commerçants.",
  },
  {
    id: "conseil-municipal",
    title: "Conseil municipal",
    category: "municipal",
    schedule: { inDays: 5, weekday: "thu", from: "19:00", to: "21:30" },
    placeKey: "townHall",
    scene: "town-hall",
    priceText: "Séance publique",
    description:
      "## À l’ordre du jour\n\n- Subventions aux associations\n- Aménagement du quai des Lavandières\n- Tarifs de la restauration scolaire",
  },
  {
    id: "fete-des-lanternes",
    title: "Fête des lanternes",
    category: "family",
    schedule: { inDays: 6, weekday: "sat", from: "19:00", to: "23:30" },
    placeKey: "belfrySquare",
    scene: "lanterns",
    priceText: "Gratuit",
    description:
      "Toute la ville célèbre son beffroi restauré.\n\n- **19 h** : distribution des lanternes\n- **20 h** : concert de carillon\n- **21 h** : défilé, puis bal sur la place",
  },
  {
    id: "atelier-compost",
    title: "Initiation au compostage",
    category: "nature",
    schedule: { inDays: 9, weekday: "wed", from: "14:00", to: "15:30" },
    placeKey: "park",
    scene: "garden",
    priceText: "Gratuit",
    description:
      "Apprenez les bons gestes avec les jardiniers de la Ville et repartez avec votre composteur. Apportez un justificatif de domicile.",
  },
  {
    id: "portes-ouvertes-ecole",
    title: "Portes ouvertes à l’école Jules-Ferry",
    category: "family",
    schedule: { inDays: 12, weekday: "fri", from: "16:30", to: "19:00" },
    placeKey: "school",
    scene: "school",
    priceText: "Entrée libre",
    description:
      "Rencontrez l’équipe enseignante et visitez les classes, le restaurant scolaire et la nouvelle cour.",
  },
  {
    id: "atelier-budget-participatif",
    title: "Atelier du budget participatif",
    category: "municipal",
    schedule: { inDays: 18, weekday: "tue", from: "18:30", to: "20:30" },
    placeKey: "festivalHall",
    scene: "park",
    priceText: "Entrée libre",
    description:
      "Venez avec une idée, repartez avec un dossier : les services vous aident à décrire et à chiffrer votre projet.",
  },
  {
    id: "atelier-numerique",
    title: "Atelier : vos démarches en ligne",
    category: "municipal",
    schedule: { inDays: 24, weekday: "thu", from: "10:00", to: "12:00" },
    placeKey: "library",
    priceText: "Gratuit, sur inscription",
    description:
      "Une conseillère numérique vous accompagne pas à pas, sur votre appareil ou sur un ordinateur de la médiathèque.",
  },
  {
    id: "nuit-des-histoires",
    status: "draft",
    title: "La nuit des histoires",
    category: "culture",
    schedule: { inDays: 30, weekday: "fri", from: "19:00", to: "22:00" },
    placeKey: "library",
    scene: "library",
    priceText: "Gratuit",
    description:
      "Lectures à la lampe de poche et enquête dans les rayons. Venez en pyjama !",
  },
];
