import { REGISTRATION_RENEWAL_MS } from "../../domain/alerts.js";
import { saveRegistration } from "../firebase/deviceData.js";
import { ensureDeviceUser } from "../firebase/deviceIdentity.js";
import {
  registrationChanged,
  selectSubscription,
} from "../redux/alertSettingsSlice.js";

/** Writes `devices/{uid}` if the server's copy is missing, different or a month old. */
export async function syncRegistration({ store, connection }) {
  if (store.getState().alertSettings.isErased) return;
  const { uid: deviceId } = await ensureDeviceUser(connection);

  const subscription = selectSubscription(store.getState());
  const fingerprint = JSON.stringify({ deviceId, ...subscription });
  const { registration } = store.getState().alertSettings;
  const ageMs = Math.abs(Date.now() - registration?.savedAt);
  if (
    registration?.fingerprint === fingerprint &&
    ageMs < REGISTRATION_RENEWAL_MS
  )
    return;

  // Until the write is confirmed, the server's copy is unknown.
  store.dispatch(registrationChanged(null));
  await saveRegistration(connection, { deviceId, ...subscription });
  if (selectSubscription(store.getState()) === subscription) {
    store.dispatch(registrationChanged({ fingerprint, savedAt: Date.now() }));
  }
}
