import { getCoordinates } from "../places.js";

export const GUIDE_PLACES = [
  {
    id: "beffroi",
    name: "Le Beffroi",
    description:
      "Élevée au XVe siècle, la tour veille sur la ville du haut de ses quarante-deux mètres. Ses **187 marches** mènent à un carillon de vingt-trois cloches.",
    address: "Place du Beffroi, 37999 Clairvallon",
    phone: "02 61 91 00 60",
    website: "https://tourisme.clairvallon.example.org",
    hours: "Visites guidées sur réservation",
    ...getCoordinates("belfrySquare"),
  },
  {
    id: "eglise-saint-martin",
    name: "L’Église Saint-Martin",
    description:
      "Église romane du XIIe siècle, connue pour ses chapiteaux sculptés et pour son acoustique.",
    address: "Parvis Saint-Martin, 37999 Clairvallon",
    hours: "Tous les jours, de 9 h à 18 h",
    ...getCoordinates("church"),
  },
  {
    id: "halles",
    name: "Les Halles",
    description:
      "Leur charpente de chêne abrite le marché depuis 1864. À l’étage, une galerie accueille des expositions.",
    address: "Place du Marché, 37999 Clairvallon",
    hours: "Marché le samedi, de 8 h à 13 h",
    ...getCoordinates("marketHall"),
  },
  {
    id: "parc-des-tilleuls",
    name: "Parc des Tilleuls",
    description:
      "Des pelouses, un kiosque à musique, un verger et deux aires de jeux. Les chiens sont admis en laisse.",
    hours: "Tous les jours, de 8 h au coucher du soleil",
    ...getCoordinates("park"),
  },
  {
    id: "piscine-des-ondines",
    name: "Piscine des Ondines",
    description:
      "Bassin couvert de 25 m, bassin d’apprentissage et pataugeoire.\n\n- Plein tarif : 4 €\n- Moins de 16 ans : 2,50 €",
    address: "2 avenue des Peupliers, 37999 Clairvallon",
    phone: "02 61 91 00 50",
    email: "piscine@clairvallon.example.org",
    hours: "Du lundi au vendredi, de 12 h à 20 h\nLe week-end, de 9 h à 18 h",
    ...getCoordinates("pool"),
  },
  {
    id: "stade-des-peupliers",
    name: "Stade des Peupliers",
    description:
      "Un terrain d’honneur et une piste d’athlétisme, en accès libre en dehors des entraînements.",
    address: "Avenue des Peupliers, 37999 Clairvallon",
    phone: "02 61 91 00 55",
    hours: "Tous les jours, de 8 h à 22 h",
    ...getCoordinates("stadium"),
  },
  {
    id: "salle-des-fetes",
    name: "Salle des fêtes",
    description:
      "Trois cent cinquante places, une scène et une cuisine. Habitants et associations peuvent la louer auprès de la mairie.",
    address: "Avenue Jean-Jaurès, 37999 Clairvallon",
    phone: "02 61 91 00 45",
    email: "salles@clairvallon.example.org",
    ...getCoordinates("festivalHall"),
  },
  {
    id: "pont-vieux",
    name: "Le Pont Vieux",
    description:
      "Ses trois arches de pierre enjambent la Claire depuis 1612. C’est le point de départ de la promenade des berges.",
    ...getCoordinates("bridge"),
  },
];
