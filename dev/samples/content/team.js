// Columns: id, displayName, role, delegation.
const MEMBERS = [
  [
    "helene-marchand",
    "Hélène Marchand",
    "mayor",
    "Administration générale, sécurité et intercommunalité",
  ],
  [
    "karim-belkacem",
    "Karim Belkacem",
    "deputy",
    "Finances et commande publique",
  ],
  [
    "sophie-delaunay",
    "Sophie Delaunay",
    "deputy",
    "Écoles, enfance et jeunesse",
  ],
  [
    "bernard-rousseau",
    "Bernard Rousseau",
    "deputy",
    "Travaux, voirie et urbanisme",
  ],
  [
    "aminata-diallo",
    "Aminata Diallo",
    "deputy",
    "Culture, patrimoine et vie associative",
  ],
  [
    "julien-perrault",
    "Julien Perrault",
    "councillor",
    "Sports et équipements sportifs",
  ],
  ["monique-vasseur", "Monique Vasseur", "councillor", "Solidarités et aînés"],
  [
    "lea-nguyen",
    "Léa Nguyen",
    "councillor",
    "Transition écologique et mobilités",
  ],
  [
    "thierry-celestin",
    "Thierry Célestin",
    "councillor",
    "Commerce, artisanat et marchés",
  ],
  [
    "camille-ferreira",
    "Camille Ferreira",
    "councillor",
    "Participation citoyenne et numérique",
  ],
  ["antoine-girard", "Antoine Girard", "councillor", null],
];

export function buildTeam(getImageUrl) {
  return MEMBERS.map(([id, displayName, role, delegation]) => ({
    id,
    displayName,
    role,
    delegation,
    photoUrl: getImageUrl(`portrait-${id}`),
    imageAlt: `${displayName}, portrait dessiné`,
  }));
}
