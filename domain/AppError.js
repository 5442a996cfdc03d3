/**
 * A failure that the app can explain. `code` is one of:
 *   offline      Firestore cannot be reached
 *   unreachable  Auth or a function gave no answer
 *   denied       the caller lacks the right
 *   refused      the input was refused; sending it again unchanged will not help
 *   failed       anything else, which may be temporary
 * `details.reason` is the key of its sentence; other details are interpolated.
 */
export class AppError extends Error {
  constructor(code, details = {}) {
    super(details.reason ?? code);
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { ...this.details, code: this.code, reason: this.message };
  }
}
