import { buildChoiceSchema, uuidSchema } from "../../domain/fieldSchemas.js";
import { object } from "../../domain/validation.js";
import { getImageRef, IMAGE_SIZES } from "./images/imageDocuments.js";
import { adminAuth } from "./common/admin.js";
import { defineGetEndpoint, parseInput } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";
import { requireStaffRole } from "./common/staffAccess.js";

const querySchema = object({
  id: uuidSchema.required(),
  size: buildChoiceSchema(IMAGE_SIZES).required().default("full"),
});

async function verifyBearerToken(request) {
  const idToken = request.get("Authorization")?.replace(/^Bearer /i, "");
  try {
    return await adminAuth.verifyIdToken(idToken);
  } catch {
    throw new Refusal("unauthenticated", "signInRequired");
  }
}

export const image = defineGetEndpoint(
  { memory: "512MiB", maxInstances: 10 },
  async (request, response) => {
    const { id, size } = parseInput(querySchema, request.query);
    const snapshot = await getImageRef(id, size).get();
    if (!snapshot.exists) throw new Refusal("not-found", "missing");

    const { deviceId, jpeg } = snapshot.data();
    if (deviceId) {
      const token = await verifyBearerToken(request);
      if (token.uid !== deviceId) await requireStaffRole(token, "handler");
    }

    response
      .set(
        "Cache-Control",
        deviceId ? "private, no-store" : "public, max-age=31536000, immutable",
      )
      .type("image/jpeg")
      .send(jpeg);
  },
);
