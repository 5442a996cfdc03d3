import { COLUMN_FIELDS } from "../../../../domain/content/imports.js";
import { foldText } from "../../../../domain/search.js";

const MAX_HEADING_LENGTH = 80;
const STOP_WORDS = new Set([
  "d",
  "de",
  "des",
  "du",
  "l",
  "la",
  "le",
  "of",
  "the",
]);
const SUBJECT =
  "(association|asso|structure|organisme|organi[sz]ation|etablissement|equipement|equip|service|commerce|lieu|offre|business|place)";

// Patterns match a whole folded heading. For each field, the best pattern is first.
const HEADING_PATTERNS = {
  name: [
    `(nom|libelle) ${SUBJECT}|${SUBJECT} (nom|name)|raison sociale|denomination`,
    "noms?|name",
    "titre|title|intitule|libelle|designation|appellation|enseigne",
    "nom (?!.*(commune|com$|ville|voie|rue|region|departement|quartier|contact|president|responsable|prenom|famille)).+",
    `${SUBJECT}s?`,
  ],
  category: ["categories?|category|rubrique", "type"],
  description: [
    "(description|descriptif|presentation)( .+)?",
    "objet( social)?|resume|summary|activites?",
    "(informations?|infos?) complementaires?( 1)?",
  ],
  address: [
    "(adresse|address|adr)( ?1| postale| complete| siege( social)?| line 1)?|(street|postal|full) address",
    "(nom |libelle )?(rue|voie)|(addr )?street",
  ],
  postcode: ["code ?postal|cp|(addr )?post(al)? ?code|zip( ?code)?"],
  city: [
    "(nom |libelle )?(commune|ville)|(commune|com) nom|localite|(addr )?city|town",
  ],
  phone: [
    "(n° |no |num |numero |contact )?(telephone|tel|phone)( ?1| fixe| number| contact)?",
    "(telephone|tel|phone) .+|portable|mobile",
  ],
  email: [
    "(adresse |contact )?(e ?mail|mail|mel|courriel)( .+)?|adresse electronique",
  ],
  website: [
    "(adresse |url )?site ?(web|internet)|(contact )?web ?site",
    "(adresse |page )?web|url( site)?|site|internet|lien",
  ],
  hours: [
    "horaires?( .+)?|heures ouverture|(opening )?hours|opening times",
    "(jours )?ouvertures?",
  ],
  lat: [
    "(y |geo |coord )?(latitude|lat)( .+)?|ylat",
    "(coord |coordonnees? )?y( wgs ?84)?",
  ],
  lon: [
    "(x |geo |coord )?(longitude|long|lon|lng)( .+)?|xlong",
    "(coord |coordonnees? )?x( wgs ?84)?",
  ],
  coordinates: [
    "lat(itude)? (lon|long|lng|longitude)|geolocalisation|geo ?point( 2d)?|(coordonnees|position) (gps|geo|geographiques?)",
    "(gps )?coordinates|coordonnees|gps|geolocation|position",
  ],
};

// "coordinates" goes first, because the pattern of "lat" also matches "lat, lon".
const MATCHERS = [...new Set(["coordinates", ...COLUMN_FIELDS])].flatMap(
  (field) =>
    HEADING_PATTERNS[field].map((source) => ({
      field,
      pattern: new RegExp(`^(${source})$`),
    })),
);

function foldHeading(heading) {
  if (heading.length > MAX_HEADING_LENGTH) return "";
  const words = foldText(heading.replace(/([a-z])([A-Z])/g, "$1 $2")).split(
    " ",
  );
  return words.filter((word) => !STOP_WORDS.has(word)).join(" ");
}

/** Returns a column index, or null, for each of COLUMN_FIELDS. No column is used twice. */
export function matchColumns(headings) {
  const unusedHeadings = headings.map(foldHeading);
  const columns = Object.fromEntries(
    COLUMN_FIELDS.map((field) => [field, null]),
  );
  for (const { field, pattern } of MATCHERS) {
    if (columns[field] !== null) continue;
    const index = unusedHeadings.findIndex((heading) => pattern.test(heading));
    if (index === -1) continue;
    columns[field] = index;
    unusedHeadings[index] = "";
  }
  return columns;
}

export function countKnownHeadings(headings) {
  return Object.values(matchColumns(headings)).filter((index) => index !== null)
    .length;
}
