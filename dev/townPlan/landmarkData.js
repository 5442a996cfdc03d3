// Points are in metres east and north of the town's centre.
// A rectangle is [x, y, length, width, anticlockwise angle in degrees].
export const RIVER =
  "-1500,-420 -1100,-330 -800,-420 -500,-360 -250,-285 0,-270 250,-300 500,-390 750,-380 1000,-260 1250,-240 1500,-330 1700,-350";
export const RAILWAY = "-1500,560 -700,650 -200,678 200,676 650,625 1500,420";

export const DISTRICTS = [
  ["Saint-Jacques", -470, 470],
  ["Saint-Nicolas", 60, -500],
  ["Les Oiseaux", 760, 290],
  ["Les Glycines", -800, -130],
  ["Le Clos-Fleuri", 100, -770],
  ["Les Saules", -410, -620],
  ["Les Noyers", 480, -640],
];

const SQUARE = { highway: "pedestrian", area: "yes" };
const PARK = { leisure: "park" };
const FOREST = { landuse: "forest" };
const SCHOOL = { amenity: "school" };

// [tags, name, outline]
export const PARCELS = [
  [SQUARE, "Place du Beffroi", "-52,-14 0,-18 52,-14 52,80 0,84 -56,75"],
  [SQUARE, "Place du Marché", "-170,12 -82,-6 -78,-94 -175,-102"],
  [SQUARE, "Parvis Saint-Martin", "78,104 130,118 200,170 160,208 72,168"],
  [SQUARE, "Place de la Gare", "55,600 190,598 190,642 55,642"],
  [
    PARK,
    "Parc des Tilleuls",
    "-392,28 -575,48 -655,64 -668,-90 -646,-260 -500,-222 -372,-178 -390,-90",
  ],
  [PARK, "Square des Poètes", "-85,358 25,365 58,455 -90,454"],
  [
    { leisure: "stadium" },
    "Stade des Peupliers",
    "570,-165 760,-130 830,-215 740,-315 570,-322",
  ],
  [{ landuse: "cemetery" }, "Cimetière", "-712,342 -762,256 -890,312 -840,405"],
  [SCHOOL, undefined, "-400,65 -540,76 -522,182 -375,150"],
  [SCHOOL, undefined, "400,-125 528,-135 538,-28 402,-32"],
  [
    { landuse: "industrial" },
    undefined,
    "70,715 400,695 650,662 705,830 420,880 70,880",
  ],
  [
    { landuse: "allotments" },
    undefined,
    "-345,-372 -500,-410 -590,-440 -560,-505 -430,-450 -335,-425",
  ],
  [{ landuse: "vineyard" }, undefined, "640,-625 900,-550 860,-420 630,-460"],
  [
    { landuse: "vineyard" },
    undefined,
    "915,-545 1180,-525 1150,-330 1010,-330 878,-412",
  ],
  [
    { landuse: "vineyard" },
    undefined,
    "630,-675 920,-580 1010,-760 690,-890 470,-880 450,-790",
  ],
  [
    { landuse: "vineyard" },
    undefined,
    "950,135 1250,115 1240,440 890,530 800,440 920,350",
  ],
  [
    { landuse: "meadow" },
    undefined,
    "975,80 1260,65 1250,-180 990,-195 880,-130 950,-40",
  ],
  [
    { landuse: "farmland" },
    undefined,
    "-960,110 -1290,130 -1290,-270 -1090,-260 -930,-290 -975,-130",
  ],
  [
    { landuse: "farmland" },
    undefined,
    "-1055,190 -1290,180 -1280,545 -760,605 -745,535 -960,440 -1045,300",
  ],
  [
    { landuse: "farmland" },
    undefined,
    "-150,-820 -10,-860 110,-885 330,-830 385,-1080 -265,-1080 -235,-950",
  ],
  [
    { landuse: "farmland" },
    undefined,
    "-260,710 40,712 40,910 420,910 715,865 770,1080 -200,1080",
  ],
  [
    FOREST,
    "Bois de la Garenne",
    "-690,715 -560,690 -545,735 -430,742 -425,700 -285,708 -272,850 -330,872 -255,930 -225,1080 -420,1150 -610,1120 -760,1190 -940,1150 -875,975 -770,845",
  ],
  [
    FOREST,
    undefined,
    "-735,680 -770,790 -915,965 -985,1130 -1130,1060 -1150,930 -1280,880 -1260,740 -1120,755 -1105,640 -930,655",
  ],
  [
    FOREST,
    "Bois des Fées",
    "-640,-450 -800,-470 -950,-430 -1100,-380 -1270,-410 -1300,-600 -1190,-690 -1210,-820 -1020,-960 -830,-930 -700,-1060 -480,-1020 -300,-1060 -275,-940 -200,-830 -330,-800 -350,-755 -520,-760 -600,-680 -585,-590 -665,-560",
  ],
];

export const POND = "-545,-112 -570,-70 -605,-90 -600,-148 -545,-160 -505,-140";

// [tags, name, rectangle]
export const FACILITIES = [
  [
    { building: "yes", amenity: "marketplace" },
    "Halles",
    [-127, -76, 58, 24, 4],
  ],
  [
    { building: "yes", amenity: "library" },
    "Médiathèque George-Sand",
    [205, -95, 52, 28, 2],
  ],
  [
    { building: "yes", amenity: "community_centre" },
    "Salle des fêtes",
    [462, 55, 54, 28, 8],
  ],
  [
    { building: "yes", amenity: "post_office" },
    "Bureau de poste",
    [-2, 212, 30, 22, 84],
  ],
  [
    { building: "yes", tourism: "museum" },
    "Musée de la Tannerie",
    [-200, -203, 46, 20, 8],
  ],
  [
    { building: "yes", railway: "station" },
    "Gare de Clairvallon",
    [122, 654, 72, 18, 0],
  ],
  [
    { building: "yes", amenity: "hospital" },
    "Hôpital",
    [-350, 322, 84, 34, 38],
  ],
  [
    { building: "yes", ...SCHOOL },
    "École Jules-Ferry",
    [-460, 135, 84, 20, -10],
  ],
  [{ building: "yes" }, undefined, [-510, 102, 18, 40, -10]],
  [
    { building: "yes", ...SCHOOL },
    "Collège Simone-Veil",
    [468, -62, 100, 22, 2],
  ],
  [{ building: "yes" }, undefined, [428, -98, 20, 40, 2]],
  [
    { building: "yes", ...SCHOOL },
    "École Jacques-Prévert",
    [205, -512, 60, 22, -10],
  ],
  [
    { building: "yes", leisure: "sports_centre", sport: "swimming" },
    "Piscine des Ondines",
    [470, -205, 58, 32, -4],
  ],
  [{ leisure: "swimming_pool" }, undefined, [478, -275, 50, 20, -4]],
  [{ leisure: "pitch" }, undefined, [665, -228, 105, 68, 10]],
  [{ leisure: "pitch" }, undefined, [762, -195, 36, 20, 10]],
  [{ leisure: "pitch" }, undefined, [766, -221, 36, 20, 10]],
  [{ leisure: "pitch" }, undefined, [490, -108, 42, 22, 2]],
];

// Outlines around the origin, for the two buildings that are not rectangles.
export const TOWN_HALL_OUTLINE =
  "-26,11 26,11 26,-13 16,-13 16,-7 5,-7 5,-14 -5,-14 -5,-7 -16,-7 -16,-13 -26,-13";
export const CHURCH = {
  name: "Église Saint-Martin",
  centre: [128, 178],
  angle: 25,
  outline:
    "-30,9 8,9 8,18 20,18 20,9 29,8 35,3 35,-3 29,-8 20,-9 20,-18 8,-18 8,-9 -30,-9",
};
