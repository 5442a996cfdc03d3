/**
 * The interface between the app and a push provider. An entry point hands a
 * subclass to `App`; without one, alerts appear only while the app is open.
 * A payload is `{topicKey, title, body, contentType, contentId}`. See docs/push.md.
 */
export class PushService {
  /** Prepares this device to receive notifications. Called at each launch; must not prompt. */
  async register() {
    throw new Error("A PushService subclass must implement register().");
  }

  /** Subscribes to the topic `keys`, or to nothing when `master` is false. */
  async setTopics(_keys, _master) {
    throw new Error(
      "A PushService subclass must implement setTopics(keys, master).",
    );
  }

  /**
   * Calls `handler(payload)` once for each tapped notification, including the one
   * that launched the app. Returns the unsubscribe function.
   */
  onOpen(_handler) {
    throw new Error("A PushService subclass must implement onOpen(handler).");
  }
}
