import "../emulator/environment.js";
import { deleteApp, getApps } from "firebase/app";
import { Timestamp } from "firebase/firestore";
import { createEmulatorConnection } from "../../dev/emulatorConnection.js";
import { STAFF_LOGINS } from "../../dev/logins.js";
import { CONTENT_TYPE_NAMES } from "../../domain/content/types.js";
import { addStaffMember } from "../../scripts/staff/accounts.js";
import { subscribeToEditorList } from "../../src/firebase/editorReads.js";
import { callAsStaff } from "../../src/firebase/functions.js";
import { subscribeToReports } from "../../src/firebase/handlerReports.js";
import {
  fetchChangedItems,
  fetchEventsStartingFrom,
} from "../../src/firebase/publicContent.js";
import { signInStaff } from "../../src/firebase/staffSession.js";
import { resetBackend } from "../support/backend.js";

/** Returns every object made of a subset of the entries of `filters`. */
function listSubsets(filters) {
  return Object.entries(filters).reduce(
    (subsets, [name, value]) =>
      subsets.flatMap((subset) => [subset, { ...subset, [name]: value }]),
    [{}],
  );
}

/** Runs the app's queries with each combination of their optional filters; the journeys use only some. */
export async function runFilterCombinations() {
  await resetBackend();
  await addStaffMember(STAFF_LOGINS.both);
  const connection = createEmulatorConnection({});
  await signInStaff(connection, STAFF_LOGINS.both);
  await callAsStaff(connection, "staffToken");
  await connection.staff.auth.currentUser.getIdToken(true);

  function readOnce(subscribe, argument) {
    let unsubscribe;
    return new Promise((onData, onError) => {
      unsubscribe = subscribe(
        connection,
        { ...argument, maxCount: 1 },
        { onData, onError },
      );
    }).finally(() => unsubscribe());
  }

  try {
    for (const filter of listSubsets({
      status: "received",
      category: "other",
      serviceKey: "roads",
      firstDay: "2027-01-01",
    })) {
      await readOnce(subscribeToReports, { filter });
    }
    for (const filter of listSubsets({
      category: "sport",
      associationsOnly: true,
    })) {
      await fetchEventsStartingFrom(connection, {
        ...filter,
        from: 0,
        maxCount: 1,
      });
    }
    for (const contentType of CONTENT_TYPE_NAMES) {
      if (!["news", "events"].includes(contentType)) {
        await fetchChangedItems(
          connection,
          contentType,
          Timestamp.now().toJSON(),
        );
      }
      const periods =
        contentType === "events"
          ? [true, false].map((isPast) => ({ instant: 0, isPast }))
          : [undefined];
      for (const filter of listSubsets({ status: "draft", searchToken: "a" })) {
        for (const period of periods)
          await readOnce(subscribeToEditorList, {
            ...filter,
            contentType,
            period,
          });
      }
    }
  } finally {
    await Promise.all(getApps().map(deleteApp));
  }
}
