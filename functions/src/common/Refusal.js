import { HttpsError } from "firebase-functions/https";

/** An expected failure. The app translates `reason` and interpolates `parameters`. */
export class Refusal extends HttpsError {
  constructor(code, reason, parameters = {}) {
    const message = parameters.field
      ? `${reason}: ${parameters.field}`
      : reason;
    super(code, message, { ...parameters, reason });
  }
}
