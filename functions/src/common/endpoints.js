import { onCall, onRequest } from "firebase-functions/https";
import { object, validateInput } from "../../../domain/validation.js";
import { Refusal } from "./Refusal.js";
import { requireStaffRole } from "./staffAccess.js";

export const DEFAULT_OPTIONS = { region: "europe-west1", maxInstances: 2 };

export function parseInput(schema, input) {
  const { value, errors } = validateInput(schema, input);
  if (errors)
    throw new Refusal("invalid-argument", errors[0].reason, errors[0]);
  return value;
}

/**
 * Defines a callable that requires a signed-in caller, then `role` if given,
 * then input valid under `schema`. `handler` receives the cast input and `{uid, token}`.
 */
export function defineCallable(
  { role, schema = object().noUnknown(), ...options },
  handler,
) {
  return onCall(
    { ...DEFAULT_OPTIONS, ...options },
    async ({ auth, data, rawRequest }) => {
      // iOS can keep even a POST response in its disk cache.
      rawRequest.res.set("Cache-Control", "no-store");
      if (!auth) throw new Refusal("unauthenticated", "signInRequired");
      if (role) await requireStaffRole(auth.token, role);
      return handler(parseInput(schema, data ?? {}), auth);
    },
  );
}

/** Defines a public HTTP GET function. A Refusal is sent in the same JSON form as a callable's. */
export function defineGetEndpoint(options, handler) {
  return onRequest(
    { ...DEFAULT_OPTIONS, cors: true, ...options },
    async (request, response) => {
      if (request.method !== "GET" && request.method !== "HEAD") {
        response.set("Allow", "GET, HEAD").sendStatus(405);
        return;
      }
      try {
        await handler(request, response);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        response
          .status(error.httpErrorCode.status)
          .set("Cache-Control", "no-store")
          .json({ error: error.toJSON() });
      }
    },
  );
}
