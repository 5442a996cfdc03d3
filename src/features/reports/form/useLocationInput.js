import { useEffect, useEffectEvent, useRef, useState } from "react";
import { getLocationPermission, requestGpsFix } from "../../../services/gps.js";

/**
 * Drives the two ways to give a location. Whenever GPS fails, the pin picker
 * opens with the reason. `picker` is null while it is closed.
 */
export function useLocationInput({
  location,
  setLocation,
  hasStarted,
  isFirstForm,
}) {
  const [picker, setPicker] = useState(null);
  const [isLocating, setIsLocating] = useState(false);
  const [failureReason, setFailureReason] = useState(null);
  // A fix is ignored unless it answers the latest request, so it never replaces a pin.
  const latestRequestId = useRef(0);

  function openPicker({ reason = null, approximatePoint } = {}) {
    latestRequestId.current += 1;
    setIsLocating(false);
    setPicker({
      id: latestRequestId.current,
      reason,
      initialPoint: location ?? approximatePoint,
    });
  }

  async function locateDevice({ isAutomatic } = {}) {
    const requestId = ++latestRequestId.current;
    setIsLocating(true);
    const result = await requestGpsFix();
    if (requestId !== latestRequestId.current) return;

    setIsLocating(false);
    setFailureReason(result.reason);
    if (result.location) setLocation(result.location);
    // An automatic attempt ends while the resident is typing, so it only shows its reason.
    else if (!isAutomatic) openPicker(result);
  }

  function confirmPin(point) {
    setLocation({ ...point, accuracyM: null });
    setFailureReason(null);
    setPicker(null);
  }

  // The automatic fix waits for the first answer: one taken when the tab opened could be hours old.
  const applyPermission = useEffectEvent((permission) => {
    if (location || picker) return;
    if (permission === "granted" && hasStarted)
      locateDevice({ isAutomatic: true });
    if (permission === "denied" && !hasStarted && isFirstForm)
      openPicker({ reason: "locationDenied" });
  });
  useEffect(() => {
    getLocationPermission().then((permission) => applyPermission(permission));
  }, [hasStarted]);

  return {
    picker,
    isLocating,
    failureReason,
    locateDevice,
    openPicker,
    confirmPin,
    closePicker: () => setPicker(null),
  };
}
