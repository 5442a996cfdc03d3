import { town } from "../../../domain/town.js";
import { getCoordinates } from "../places.js";

export const GUIDE_SERVICES = [
  {
    id: "hotel-de-ville",
    name: "Hôtel de ville",
    description:
      "Accueil général, état civil, élections et titres d’identité. La maire et ses adjoints reçoivent sur rendez-vous.",
    address: town.townHall.address,
    phone: town.townHall.phone,
    email: town.townHall.email,
    website: "https://clairvallon.example.org",
    hours: town.townHall.hours.fr,
    ...getCoordinates("townHall"),
  },
  {
    id: "action-sociale",
    name: "Centre communal d’action sociale",
    description:
      "Le CCAS vous écoute et vous accompagne : aides d’urgence, logement, portage de repas et transport des aînés.",
    address: "1 place du Beffroi, 37999 Clairvallon",
    phone: "02 61 91 00 10",
    email: "ccas@clairvallon.example.org",
    hours: "Du lundi au vendredi, de 8 h 30 à 12 h et de 13 h 30 à 17 h",
    ...getCoordinates("townHall"),
  },
  {
    id: "police-municipale",
    name: "Police municipale",
    description:
      "Tranquillité publique, stationnement et objets trouvés. **En cas d’urgence, composez le 17.**",
    address: "4 place du Beffroi, 37999 Clairvallon",
    phone: "02 61 91 00 17",
    email: "police@clairvallon.example.org",
    hours: "Du lundi au samedi, de 8 h à 19 h",
    ...getCoordinates("belfrySquare"),
  },
  {
    id: "services-techniques",
    name: "Services techniques",
    description:
      "Entretien de la voirie, de l’éclairage, des espaces verts et des bâtiments communaux.",
    address: "48 avenue de la Gare, 37999 Clairvallon",
    phone: "02 61 91 00 20",
    email: "technique@clairvallon.example.org",
    hours: "Du lundi au vendredi, de 8 h 30 à 12 h et de 13 h 30 à 17 h",
  },
  {
    id: "ecole-jules-ferry",
    name: "École Jules-Ferry",
    description:
      "École publique de douze classes, de la petite section au CM2, avec restaurant scolaire et accueil périscolaire.",
    address: "6 rue des Écoles, 37999 Clairvallon",
    phone: "02 61 91 00 30",
    email: "ecole@clairvallon.example.org",
    hours:
      "Lundi, mardi, jeudi et vendredi, de 8 h 30 à 16 h 30\nAccueil périscolaire dès 7 h 30 et jusqu’à 18 h 30",
    ...getCoordinates("school"),
  },
  {
    id: "creche-les-lucioles",
    name: "Crèche Les Lucioles",
    description:
      "Trente places pour les enfants de dix semaines à trois ans, en accueil régulier ou occasionnel.",
    address: "21 rue Foch, 37999 Clairvallon",
    phone: "02 61 91 00 35",
    email: "creche@clairvallon.example.org",
    hours: "Du lundi au vendredi, de 7 h 30 à 18 h 30",
  },
  {
    id: "mediatheque-george-sand",
    name: "Médiathèque George-Sand",
    description:
      "Trente-cinq mille livres, films, disques et jeux, des espaces de travail et un coin pour les tout-petits. **L’inscription est gratuite** pour les habitants.",
    address: "12 rue des Cordeliers, 37999 Clairvallon",
    phone: "02 61 91 00 40",
    email: "mediatheque@clairvallon.example.org",
    website: "https://mediatheque.clairvallon.example.org",
    hours: "Tous les jours, de 10 h à 18 h",
    ...getCoordinates("library"),
  },
  {
    id: "decheterie",
    name: "Déchèterie",
    description:
      "Encombrants, gravats, déchets verts et appareils électriques. L’accès est gratuit avec un justificatif de domicile.",
    address: "Zone artisanale des Varennes, 37999 Clairvallon",
    phone: "02 61 91 00 25",
    hours: "Du lundi au samedi, de 9 h à 12 h et de 14 h à 17 h 30",
  },
  {
    id: "office-de-tourisme",
    name: "Office de tourisme",
    description:
      "Visites guidées, circuits de randonnée, hébergements et billetterie des spectacles.",
    address: "7 place du Beffroi, 37999 Clairvallon",
    phone: "02 61 91 00 60",
    email: "tourisme@clairvallon.example.org",
    website: "https://tourisme.clairvallon.example.org",
    hours: "Tous les jours, de 10 h à 12 h 30 et de 14 h à 18 h",
    ...getCoordinates("belfrySquare"),
  },
];
