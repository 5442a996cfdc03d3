import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { usePlatform } from "../../hooks/useServices.js";

/** Returns the system's permission, checked again when the user comes back from the settings. */
export function useNotificationPermission() {
  const { check, request, openSettings } = usePlatform().notificationPermission;
  const [status, setStatus] = useState(null);
  // After a first refusal, Android reports that it could ask again.
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    const updateStatus = () => check().then(setStatus);
    updateStatus();
    const subscription = AppState.addEventListener("change", updateStatus);
    return () => subscription.remove();
  }, [check]);

  async function requestPermission() {
    const newStatus = await request();
    setStatus(newStatus);
    setWasRefused(newStatus === "denied");
  }

  return {
    status: wasRefused && status !== "granted" ? "denied" : status,
    requestPermission,
    openSettings,
  };
}
