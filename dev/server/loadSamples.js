import "../../test/emulator/environment.js";
import { buildContentData } from "../../domain/content/document.js";
import { CONTENT_TYPES } from "../../domain/content/types.js";
import { storeContentImage } from "../../functions/src/images/contentImages.js";
import { firestore } from "../../functions/src/common/admin.js";
import { addStaffMember } from "../../scripts/staff/accounts.js";
import { LOOPBACK_HOST, PORTS } from "../../test/emulator/addresses.js";
import { STAFF_LOGINS } from "../logins.js";
import {
  buildSampleContent,
  buildSampleReports,
  ILLUSTRATION_NAMES,
  renderIllustration,
} from "../samples/index.js";
import { writePastReports } from "./writePastReports.js";

async function mapToObject(keys, getValue) {
  return Object.fromEntries(
    await Promise.all(keys.map(async (key) => [key, await getValue(key)])),
  );
}

/** Creates the test logins and returns their uids, keyed like STAFF_LOGINS. */
export function createStaffLogins() {
  return mapToObject(Object.keys(STAFF_LOGINS), (key) =>
    addStaffMember(STAFF_LOGINS[key]),
  );
}

async function writeContent(content, staffIds) {
  const batch = firestore.batch();
  for (const [contentType, items] of Object.entries(content)) {
    const { schema, isOrdered } = CONTENT_TYPES[contentType];
    for (const [index, { id, status, fields }] of items.entries()) {
      batch.set(firestore.collection(contentType).doc(id), {
        ...buildContentData(contentType, schema.validateSync(fields)),
        ...(isOrdered && { order: index }),
        status,
        // Two owners, so that taking an item over can be tried.
        ownerId: index % 4 === 3 ? staffIds.both : staffIds.editor,
        updatedAt: new Date(fields.publishedAt ?? Date.now()),
      });
    }
  }
  await batch.commit();
}

/** `publicHost` is the address at which the device reaches the stand-in server. */
export async function loadSamples({ staffIds, publicHost = LOOPBACK_HOST }) {
  const now = Date.now();
  const photos = await mapToObject(ILLUSTRATION_NAMES, async (name) =>
    (await renderIllustration(name)).toString("base64"),
  );
  const imageUrls = await mapToObject(ILLUSTRATION_NAMES, (name) =>
    storeContentImage(photos[name]),
  );

  const content = buildSampleContent({
    now,
    getImageUrl: (name) => imageUrls[name],
    getMagazineUrl: (number) =>
      `http://${publicHost}:${PORTS.standIn}/magazine/${number}`,
  });
  await writeContent(content, staffIds);

  const reports = buildSampleReports(now).map(
    ({ illustrationNames, ...report }) => ({
      ...report,
      photos: illustrationNames.map((name) => photos[name]),
    }),
  );
  await writePastReports(reports, staffIds.handler);
}
