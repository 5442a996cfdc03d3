import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { expect } from "expect";
import { callAsStaff } from "../../src/firebase/functions.js";

/** Calls a function on a local server whose `answerToken(idToken)` returns `[status, body]`. */
async function callWithServer(context, answerToken) {
  const server = http.createServer((request, response) => {
    const [status, body] = answerToken(
      request.headers.authorization.replace("Bearer ", ""),
    );
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.after(() => server.close().closeAllConnections());

  const currentUser = {
    getIdToken: async (forceRefresh) => (forceRefresh ? "fresh" : "expired"),
  };
  const connection = {
    functionsUrl: `http://127.0.0.1:${server.address().port}`,
    staff: { auth: { currentUser } },
  };
  return callAsStaff(connection, "staffToken");
}

test("a token that the platform rejects is refreshed, and the call sent again", async (context) => {
  const call = callWithServer(context, (idToken) =>
    idToken === "fresh"
      ? [200, { result: { roles: [] } }]
      : [401, { error: { status: "UNAUTHENTICATED" } }],
  );
  await expect(call).resolves.toEqual({ roles: [] });
});

test("a 429 from the platform is a temporary failure, not a refusal", async (context) => {
  await expect(
    callWithServer(context, () => [429, "Rate exceeded."]),
  ).rejects.toMatchObject({ code: "failed" });
});
