import mdiMapMarkerOffOutline from "@iconify-icons/mdi/map-marker-off-outline.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import { useFormikContext } from "formik";
import { useState } from "react";
import { Button } from "../../../../../components/Button.js";
import { FieldFrame } from "../../../../../components/forms/FieldFrame.js";
import { Inline } from "../../../../../components/Layout.js";
import { PinPicker } from "../../../../../components/maps/PinPicker.js";
import { StaticMap } from "../../../../../components/maps/StaticMap.js";
import { hasCoordinates } from "../../../../../domain/geo.js";
import { useLocale } from "../../../../i18n/useLocale.js";

/** Sets the form's `lat` and `lon` from a pin. */
export function CoordinatesField({ label }) {
  const { t } = useLocale();
  const { values, setValues } = useFormikContext();
  const [isPicking, setIsPicking] = useState(false);
  const point = hasCoordinates(values) ? values : null;

  function setPoint({ lat, lon }) {
    setValues({ ...values, lat, lon });
    setIsPicking(false);
  }

  return (
    <FieldFrame label={label} isOptional>
      <StaticMap point={values} />
      <Inline wrap>
        <Button
          grow
          variant="tonal"
          icon={mdiMapMarkerOutline}
          label={t("map.placePin")}
          onPress={() => setIsPicking(true)}
        />
        {point && (
          <Button
            grow
            variant="danger"
            icon={mdiMapMarkerOffOutline}
            label={t("map.removePin")}
            onPress={() => setPoint({ lat: null, lon: null })}
          />
        )}
      </Inline>
      {isPicking && (
        <PinPicker
          initialPoint={point}
          onConfirm={setPoint}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
