// A rule is [kind, OpenStreetMap key, space-separated values]. The first match applies.
const AREA_RULES = [
  ["water", "natural", "water"],
  ["water", "waterway", "riverbank dock"],
  ["water", "landuse", "reservoir basin"],
  ["water", "leisure", "swimming_pool"],
  ["pitch", "leisure", "pitch"],
  [
    "park",
    "leisure",
    "park garden playground stadium sports_centre golf_course",
  ],
  ["park", "landuse", "grass recreation_ground village_green allotments"],
  ["wood", "landuse", "forest"],
  ["wood", "natural", "wood scrub"],
  ["cemetery", "landuse", "cemetery"],
  ["cemetery", "amenity", "grave_yard"],
  ["field", "landuse", "farmland meadow orchard vineyard"],
  ["field", "natural", "grassland heath wetland"],
  ["sand", "natural", "beach sand"],
  ["square", "highway", "pedestrian footway"],
  ["square", "place", "square"],
  ["square", "man_made", "pier"],
  ["facility", "amenity", "school college university hospital parking"],
  ["facility", "landuse", "industrial railway"],
];

const LINE_RULES = [
  ["motorway", "highway", "motorway trunk"],
  ["mainRoad", "highway", "primary secondary"],
  ["ramp", "highway", "motorway_link trunk_link primary_link secondary_link"],
  ["collector", "highway", "tertiary tertiary_link"],
  ["street", "highway", "residential unclassified road busway"],
  ["lane", "highway", "living_street pedestrian"],
  ["service", "highway", "service"],
  ["path", "highway", "footway path cycleway steps track bridleway"],
  ["minorRail", "service", "yard siding spur crossover"],
  ["rail", "railway", "rail narrow_gauge"],
  ["minorRail", "railway", "tram light_rail funicular"],
  ["river", "waterway", "river canal"],
  ["stream", "waterway", "stream"],
];

const PLACE_RULES = [
  ["town", "place", "city town village"],
  ["district", "place", "suburb quarter neighbourhood hamlet island"],
  ["townHall", "amenity", "townhall"],
  ["station", "railway", "station halt"],
  ["hospital", "amenity", "hospital"],
  ["market", "amenity", "marketplace"],
  ["library", "amenity", "library"],
  ["church", "building", "church cathedral chapel"],
  ["monument", "amenity", "place_of_worship"],
  ["monument", "tourism", "museum"],
  ["monument", "historic", "castle"],
  ["venue", "amenity", "community_centre theatre arts_centre cinema"],
  ["school", "amenity", "school college university"],
  ["postOffice", "amenity", "post_office"],
  ["pool", "sport", "swimming"],
  ["stadium", "leisure", "stadium sports_centre"],
  ["park", "leisure", "park"],
  ["park", "landuse", "forest"],
  ["cemetery", "landuse", "cemetery"],
  ["square", "place", "square"],
  ["lake", "water", "lake pond reservoir"],
];

function createMatcher(rules) {
  const matchers = rules.map(([kind, key, values]) => ({
    kind,
    key,
    values: new Set(values.split(" ")),
  }));
  return (tags) =>
    matchers.find(({ key, values }) => values.has(tags[key]))?.kind;
}

const matchArea = createMatcher(AREA_RULES);
const matchLine = createMatcher(LINE_RULES);
export const classifyPlace = createMatcher(PLACE_RULES);

export function isTagSet(value) {
  return Boolean(value) && value !== "no";
}

function isUnderground(tags) {
  return (
    tags.location === "underground" ||
    tags.parking === "underground" ||
    (isTagSet(tags.tunnel) && tags.tunnel !== "building_passage")
  );
}

export function classifyArea(tags) {
  if (isUnderground(tags)) return undefined;
  if (!isTagSet(tags.building)) return matchArea(tags);
  return classifyPlace(tags) ? "publicBuilding" : "building";
}

export function classifyLine(tags) {
  const isPartOfStreet = ["sidewalk", "crossing", "traffic_island"].includes(
    tags.footway ?? tags.cycleway,
  );
  if (tags.area === "yes" || isPartOfStreet || isUnderground(tags))
    return undefined;
  return matchLine(tags);
}
