import {
  drawConcertScene,
  drawExhibitionScene,
  drawLibraryScene,
} from "./interiors.js";
import { drawGardenScene, drawParkScene, drawRiverScene } from "./outdoors.js";
import { drawSchoolScene } from "./school.js";
import { drawPoolScene, drawStadiumScene } from "./sports.js";
import {
  drawCyclingScene,
  drawRecyclingScene,
  drawRoadworksScene,
} from "./streets.js";
import {
  drawBelfryScene,
  drawLanternScene,
  drawMarketScene,
  drawTownHallScene,
} from "./town.js";

export const SCENE_SIZE = { width: 1200, height: 750 };

/** Each subject is inside the central square, which thumbnails and covers keep. */
export const SCENES = {
  belfry: {
    draw: drawBelfryScene,
    alt: "Le beffroi domine les toits de la ville au soleil couchant",
  },
  "town-hall": {
    draw: drawTownHallScene,
    alt: "La façade de l’hôtel de ville et son drapeau tricolore",
  },
  market: {
    draw: drawMarketScene,
    alt: "Un étal de fruits et légumes sous un auvent rayé",
  },
  lanterns: {
    draw: drawLanternScene,
    alt: "Des habitants portent des lanternes au pied du beffroi, la nuit",
  },
  school: {
    draw: drawSchoolScene,
    alt: "Des élèves jouent dans la cour arborée de l’école",
  },
  roadworks: {
    draw: drawRoadworksScene,
    alt: "Une pelleteuse creuse la chaussée derrière des cônes de chantier",
  },
  cycling: {
    draw: drawCyclingScene,
    alt: "Deux cyclistes sur une piste bordée de peupliers",
  },
  recycling: {
    draw: drawRecyclingScene,
    alt: "Une habitante apporte un carton aux bacs de tri",
  },
  river: {
    draw: drawRiverScene,
    alt: "Un canoë passe devant les trois arches du pont Vieux",
  },
  park: {
    draw: drawParkScene,
    alt: "Le kiosque à musique du parc des Tilleuls",
  },
  garden: {
    draw: drawGardenScene,
    alt: "Une jardinière arrose un potager entouré de tournesols",
  },
  stadium: {
    draw: drawStadiumScene,
    alt: "Des footballeuses en bleu et blanc devant le but",
  },
  pool: {
    draw: drawPoolScene,
    alt: "Trois enfants flottent dans leurs bouées à la piscine",
  },
  library: {
    draw: drawLibraryScene,
    alt: "Une lectrice dans un fauteuil rouge, entre deux bibliothèques",
  },
  concert: {
    draw: drawConcertScene,
    alt: "Une chanteuse, un contrebassiste et un trompettiste sur scène",
  },
  exhibition: {
    draw: drawExhibitionScene,
    alt: "Des visiteurs devant des tableaux de la rivière",
  },
};
