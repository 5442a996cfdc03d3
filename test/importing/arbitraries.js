// Values come from short lists, so that generated files often share UIDs, names and addresses.
import * as fc from "fast-check";
import { buildCalendar } from "../support/buildCalendar.js";

const OPTIONAL_LINES = [
  "DTEND:20270402T120000Z",
  "DURATION:P1DT2H",
  "RRULE:FREQ=WEEKLY;COUNT=3;BYDAY=SU,MO;WKST=MO",
  "RRULE:FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20270601",
  "EXDATE;VALUE=DATE:20270328,20270404",
  "RDATE;VALUE=PERIOD:20270501T100000/PT1H",
  "RDATE;VALUE=DATE:20270502",
  "RECURRENCE-ID;RANGE=THISANDFUTURE:20270328T023000",
  "STATUS:CANCELLED",
  "SEQUENCE:2",
  "GEO:47.41;0.98",
  "LOCATION:Halle",
  "LOCATION:Stade",
  "CATEGORIES:Sport,Été",
  "ORGANIZER;CN=Mairie:mailto:mairie@example.org",
  "DESCRIPTION:<b>Entrée</b> *libre*",
];

const eventArbitrary = fc
  .tuple(
    fc.constantFrom("UID:1", "UID:2", "UID:3", "UID:"),
    fc.constantFrom("SUMMARY:Loto", "SUMMARY:Fête"),
    fc.constantFrom(
      "DTSTART:20261212T200000",
      "DTSTART:20270328T023000",
      "DTSTART;VALUE=DATE:20270321",
      "DTSTART;TZID=Romance Standard Time:20270321T023000",
    ),
    fc.subarray(OPTIONAL_LINES, { maxLength: 4 }),
  )
  .map((lines) => lines.flat());

export const calendarArbitrary = fc
  .array(eventArbitrary, { minLength: 1, maxLength: 4 })
  .map((events) => buildCalendar(events));

const recordArbitrary = fc
  .tuple(
    fc.constantFrom("École", "ECOLE", "Stade"),
    fc.constantFrom("", "3 rue Haute", "3 rue Haute, Clairvallon", "rue Basse"),
    fc.constantFrom("", "261910001", '"voir; mairie"'),
    fc.constantFrom("", "47.41, 0.98", "47,42 0,98"),
  )
  .map((cells) => cells.join(";"));

export const tableArbitrary = fc
  .array(recordArbitrary, { minLength: 1, maxLength: 6 })
  .map((lines) => ["Nom;Adresse;Téléphone;GPS", ...lines].join("\n"));

const insertionArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 2 }),
  fc.constantFrom(...'\n\r\t ";:,=-\\/09TZ'),
  fc
    .constantFrom("RECUR", "PERIOD", "TEXT", "FLOAT", "BOOLEAN")
    .map((type) => `;VALUE=${type}`),
);

/** Returns an arbitrary of the bytes of `fileArbitrary` after a few random splices. */
export function corruptFile(fileArbitrary) {
  const splice = fc.tuple(fc.noBias(fc.nat()), fc.nat(3), insertionArbitrary);
  return fc
    .tuple(fileArbitrary, fc.array(splice, { maxLength: 5 }))
    .map(([text, splices]) => {
      const bytes = [...Buffer.from(text)];
      for (const [offset, deleteCount, insertion] of splices) {
        bytes.splice(
          offset % bytes.length,
          deleteCount,
          ...Buffer.from(insertion),
        );
      }
      return Buffer.from(bytes);
    });
}
