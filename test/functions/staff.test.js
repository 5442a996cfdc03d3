import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { promisify } from "node:util";
import { expect } from "expect";
import { TOPIC_KEYS } from "../../domain/alerts.js";
import {
  adminAuth,
  AUTH_URL,
  callFunction,
  createStaff,
  createUser,
  firestore,
  getPastAuthTime,
  postJson,
  readCollection,
  readDocument,
  resetBackend,
} from "../support/backend.js";

const EMAIL = "agent@example.org";

beforeEach(resetBackend);

async function runStaffCommand(...commandArguments) {
  return (
    await promisify(execFile)(process.execPath, [
      "scripts/staff.js",
      ...commandArguments,
    ])
  ).stdout;
}

function callAuth(method, body) {
  return postJson(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`,
    body,
  );
}

describe("staffToken", () => {
  test("copies the caller's roles from the staff document to the claims", async () => {
    const member = await createStaff(["handler"], { roles: undefined });
    expect(await callFunction(member, "staffToken", null)).toEqual({
      roles: ["handler"],
    });
    expect((await adminAuth.getUser(member.uid)).customClaims).toEqual({
      roles: ["handler"],
    });
  });

  test("gives nothing to an account without a staff document", async () => {
    const user = await createUser();
    await expect(callFunction(user, "staffToken")).rejects.toMatchObject({
      reason: "notStaff",
    });
    expect((await adminAuth.getUser(user.uid)).customClaims).toBeUndefined();
  });

  test("refuses a session older than 30 days", async () => {
    const member = await createStaff(["editor"], {
      auth_time: getPastAuthTime(31),
    });
    await expect(callFunction(member, "staffToken")).rejects.toMatchObject({
      reason: "sessionExpired",
    });
  });

  test("makes alertTopics equal to the town's topics", async () => {
    await firestore.doc("alertTopics/obsolete").set({ key: "obsolete" });
    await callFunction(await createStaff(["editor"]), "staffToken");
    expect(await readCollection("alertTopics")).toMatchObject(
      [...TOPIC_KEYS]
        .sort()
        .map((key) => ({ key, locked: key === "emergency" })),
    );
  });
});

describe("the staff command", () => {
  test("add prints a link that sets a working password", async () => {
    const output = await runStaffCommand(
      "add",
      " Agent@Example.org ",
      "editor,handler",
    );
    const password = randomUUID();
    await callAuth("resetPassword", {
      oobCode: /oobCode=([\w-]+)/.exec(output)[1],
      newPassword: password,
    });
    const session = await callAuth("signInWithPassword", {
      email: EMAIL,
      password,
    });

    expect(await callFunction(session, "staffToken")).toEqual({
      roles: ["editor", "handler"],
    });
  });

  test("add locks out whoever had registered the address", async () => {
    const credentials = { email: EMAIL, password: randomUUID() };
    const earlierSession = await callAuth("signUp", credentials);
    await runStaffCommand("add", EMAIL, "editor");

    await expect(
      callFunction(earlierSession, "staffToken"),
    ).rejects.toMatchObject({ reason: "notStaff" });
    expect(await callAuth("signInWithPassword", credentials)).toHaveProperty(
      "error",
    );
  });

  test("roles replaces a member's roles, as list then shows", async () => {
    const { email } = await readDocument(
      `staff/${(await createStaff(["editor"])).uid}`,
    );
    await runStaffCommand("roles", email, "handler");
    expect(await runStaffCommand("list")).toBe(`${email}\thandler\n`);
  });

  test("remove ends access at once, with the token that is already issued", async () => {
    const member = await createStaff(["handler"]);
    await runStaffCommand(
      "remove",
      (await readDocument(`staff/${member.uid}`)).email,
    );
    await expect(callFunction(member, "exportReports")).rejects.toMatchObject({
      status: "PERMISSION_DENIED",
    });
  });

  test("an unknown role is named in the error, and creates no account", async () => {
    await expect(runStaffCommand("add", EMAIL, "mayor")).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('"mayor"'),
    });
    expect((await adminAuth.listUsers()).users).toEqual([]);
  });
});
