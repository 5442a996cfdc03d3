import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { MINUTE_MS } from "../../domain/townTime.js";

/** Returns the current instant, updated every minute and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
