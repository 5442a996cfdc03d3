import { getCoordinates } from "../places.js";

export const GUIDE_ASSOCIATIONS = [
  {
    id: "coeur-de-clairvallon",
    name: "Cœur de Clairvallon",
    description:
      "Cinquante-quatre commerçants et artisans qui animent le centre-ville : marchés nocturnes, braderie et chèques-cadeaux.",
    address: "3 place du Marché, 37999 Clairvallon",
    phone: "06 39 98 10 01",
    email: "bonjour@coeur-de-clairvallon.example.org",
    website: "https://coeur-de-clairvallon.example.org",
    hours: "Permanence le samedi, de 9 h à 12 h",
    ...getCoordinates("marketSquare"),
  },
  {
    id: "amis-de-la-claire",
    name: "Les Amis de la Claire",
    description:
      "Protection de la rivière, entretien des berges et sorties à la découverte des oiseaux.",
    address: "9 quai des Lavandières, 37999 Clairvallon",
    phone: "06 39 98 10 02",
    email: "contact@amis-de-la-claire.example.org",
    website: "https://amis-de-la-claire.example.org",
    ...getCoordinates("quay"),
  },
  {
    id: "harmonie",
    name: "Harmonie de Clairvallon",
    description:
      "Un orchestre centenaire de quarante-huit musiciens et une école de musique ouverte dès 7 ans.",
    address: "Salle des fêtes, 37999 Clairvallon",
    phone: "06 39 98 10 03",
    email: "contact@harmonie.example.org",
    website: "https://harmonie.example.org",
    hours: "Répétition le vendredi, de 20 h à 22 h",
    ...getCoordinates("festivalHall"),
  },
  {
    id: "union-sportive",
    name: "Union sportive de Clairvallon",
    description:
      "Football, athlétisme et gymnastique, en loisir comme en compétition. Deux séances d’essai sont offertes.",
    address: "Stade des Peupliers, 37999 Clairvallon",
    phone: "06 39 98 10 04",
    email: "secretariat@usc.example.org",
    website: "https://usc.example.org",
    hours: "Le mercredi, de 14 h à 19 h\nLe samedi, de 9 h à 12 h",
    ...getCoordinates("stadium"),
  },
  {
    id: "atelier-des-tanneurs",
    name: "Atelier des Tanneurs",
    description:
      "Cours de dessin, de peinture et de gravure pour adultes et enfants, dans un ancien séchoir à peaux.",
    address: "14 rue des Tanneurs, 37999 Clairvallon",
    email: "atelier@tanneurs.example.org",
    hours: "Le mardi et le jeudi, de 17 h à 20 h",
  },
  {
    id: "canoe-club",
    name: "Canoë-club de la Claire",
    description:
      "École de pagaie et descentes accompagnées, dès 8 ans. Il faut savoir nager 25 m.",
    address: "15 quai des Lavandières, 37999 Clairvallon",
    phone: "06 39 98 10 06",
    website: "https://canoe.example.org",
    ...getCoordinates("quay"),
  },
  {
    id: "mains-vertes",
    name: "Les Mains vertes",
    description:
      "Quarante parcelles de jardins partagés, cultivées sans pesticides.",
    address: "Parc des Tilleuls, 37999 Clairvallon",
    email: "bonjour@mains-vertes.example.org",
    ...getCoordinates("park"),
  },
  {
    id: "roue-libre",
    name: "Roue libre",
    description:
      "Ateliers itinérants de réparation de vélos et cours de remise en selle pour les adultes.",
    phone: "06 39 98 10 08",
    email: "atelier@roue-libre.example.org",
  },
  {
    id: "ptits-clairvallonnais",
    name: "Les P’tits Clairvallonnais",
    description:
      "Les parents d’élèves organisent la kermesse, le vide-greniers et des soirées jeux pour financer les sorties scolaires.",
    email: "parents@ptits-clairvallonnais.example.org",
  },
];
