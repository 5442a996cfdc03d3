import mdiCrosshairsGps from "@iconify-icons/mdi/crosshairs-gps.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import { Button } from "../../../../components/Button.js";
import { FieldFrame } from "../../../../components/forms/FieldFrame.js";
import { useFormField } from "../../../../components/forms/useFormField.js";
import { Inline } from "../../../../components/Layout.js";
import { PinPicker } from "../../../../components/maps/PinPicker.js";
import { StaticMap } from "../../../../components/maps/StaticMap.js";
import { Notice } from "../../../../components/Notice.js";
import { isInsideTown } from "../../../../domain/geo.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { describeLocationSource } from "../reportAppearance.js";
import { useLocationInput } from "./useLocationInput.js";

function ChosenLocation({ location }) {
  const { t } = useLocale();
  return (
    <>
      <StaticMap point={location} />
      <Notice
        isLive
        tone="success"
        message={describeLocationSource(location, t)}
      />
      {!isInsideTown(location) && (
        <Notice isLive tone="warning" message={t("reports.form.outsideTown")} />
      )}
    </>
  );
}

/** The value is `{lat, lon, accuracyM}`, where a null `accuracyM` means a pin. */
export function LocationField({ name, label, hasStarted, isFirstForm }) {
  const { t, describeError } = useLocale();
  const { value: location, setValue: setLocation, error } = useFormField(name);
  const input = useLocationInput({
    location,
    setLocation,
    hasStarted,
    isFirstForm,
  });
  const { picker, failureReason } = input;

  return (
    <FieldFrame label={label} error={error}>
      {location && <ChosenLocation location={location} />}
      {failureReason && !picker && (
        <Notice
          isLive
          tone="warning"
          message={describeError({ reason: failureReason })}
        />
      )}
      <Inline wrap>
        <Button
          grow
          variant="tonal"
          icon={mdiCrosshairsGps}
          label={t("reports.form.useGps")}
          isLoading={input.isLocating}
          onPress={input.locateDevice}
        />
        <Button
          grow
          variant="tonal"
          icon={mdiMapMarkerOutline}
          label={t("map.placePin")}
          onPress={input.openPicker}
        />
      </Inline>
      {picker && (
        <PinPicker
          // iOS drops a Modal that opens behind the photo gallery; a new key presents it again.
          key={picker.id}
          initialPoint={picker.initialPoint}
          notice={picker.reason && describeError(picker)}
          onConfirm={input.confirmPin}
          onClose={input.closePicker}
        />
      )}
    </FieldFrame>
  );
}
