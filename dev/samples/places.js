import { town } from "../../domain/town.js";

/** Coordinates match the features of town/plan.geojson. */
export const PLACES = {
  townHall: {
    name: "Hôtel de ville",
    lat: town.townHall.lat,
    lon: town.townHall.lon,
  },
  belfrySquare: { name: "Place du Beffroi", lat: 47.41229, lon: 0.98199 },
  marketSquare: { name: "Place du Marché", lat: 47.41157, lon: 0.98032 },
  marketHall: { name: "Halles", lat: 47.41132, lon: 0.98031 },
  library: { name: "Médiathèque George-Sand", lat: 47.41115, lon: 0.98472 },
  festivalHall: { name: "Salle des fêtes", lat: 47.41249, lon: 0.98813 },
  stadium: { name: "Stade des Peupliers", lat: 47.40994, lon: 0.99121 },
  church: { name: "Église Saint-Martin", lat: 47.41365, lon: 0.98385 },
  school: { name: "École Jules-Ferry", lat: 47.41321, lon: 0.97589 },
  pool: { name: "Piscine des Ondines", lat: 47.41016, lon: 0.98824 },
  park: { name: "Parc des Tilleuls", lat: 47.41121, lon: 0.97503 },
  quay: { name: "Quai des Lavandières", lat: 47.40986, lon: 0.97979 },
  bridge: { name: "Pont Vieux", lat: 47.40957, lon: 0.98199 },
};

export function getCoordinates(placeKey) {
  const { lat, lon } = PLACES[placeKey];
  return { lat, lon };
}
