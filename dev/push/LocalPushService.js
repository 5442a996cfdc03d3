import { createMMKV } from "react-native-mmkv";
import { acceptsTopic, buildPushPayload } from "../../domain/alerts.js";
import { describeAlert } from "../../src/features/alerts/alertText.js";
import { i18n } from "../../src/i18n/i18n.js";
import { PushService } from "../../src/services/PushService.js";
import { inboxRecord } from "../../src/storage/residentRecords.js";
import { createStoredRecord } from "../../src/storage/storedRecord.js";

const subscriptionRecord = createStoredRecord({
  storage: createMMKV({ id: "local-push" }),
  key: "subscription",
  emptyValue: { topics: [], masterEnabled: true },
  isValid: ({ topics }) => Array.isArray(topics),
});

/** Stands in for a push provider: while the app runs, each new inbox entry becomes a device notification. */
export class LocalPushService extends PushService {
  #notifier;
  #openHandler = null;
  #pendingPayload = null;

  /** `notifier` has `show({title, body, payload})` and `subscribeToTaps(onTap)`. */
  constructor(notifier) {
    super();
    this.#notifier = notifier;
  }

  async register() {
    this.#notifier.subscribeToTaps((payload) => this.tapAlert(payload));

    const notifiedIds = new Set(inboxRecord.read().entries.map(({ id }) => id));
    inboxRecord.subscribe(() => {
      for (const entry of inboxRecord.read().entries) {
        if (!notifiedIds.has(entry.id)) this.fireAlert(entry);
        notifiedIds.add(entry.id);
      }
    });
  }

  async setTopics(keys, master) {
    subscriptionRecord.write({ topics: keys, masterEnabled: master });
  }

  onOpen(handler) {
    this.#openHandler = handler;
    if (this.#pendingPayload) handler(this.#pendingPayload);
    this.#pendingPayload = null;
    return () => {
      this.#openHandler = null;
    };
  }

  /** Shows `payload` as a notification if its topic is subscribed, and returns whether it did. */
  fireAlert(payload) {
    if (!acceptsTopic(subscriptionRecord.read(), payload.topicKey))
      return false;
    const { title, body } = describeAlert(payload, i18n);
    this.#notifier.show({ title, body, payload: buildPushPayload(payload) });
    return true;
  }

  /** Acts as a tap on the notification of `payload`. Before the app is ready, the tap is kept for it. */
  tapAlert(payload) {
    if (this.#openHandler) this.#openHandler(payload);
    else this.#pendingPayload = payload;
  }
}
