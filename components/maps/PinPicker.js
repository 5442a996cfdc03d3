import mdiArrowDown from "@iconify-icons/mdi/arrow-down.js";
import mdiArrowLeft from "@iconify-icons/mdi/arrow-left.js";
import mdiArrowRight from "@iconify-icons/mdi/arrow-right.js";
import mdiArrowUp from "@iconify-icons/mdi/arrow-up.js";
import mdiCheck from "@iconify-icons/mdi/check.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { offsetPoint } from "../../domain/geo.js";
import { town } from "../../domain/town.js";
import { useLocale } from "../../src/i18n/useLocale.js";
import { spacing } from "../../src/theme/index.js";
import { Button } from "../Button.js";
import { FullScreenDialog } from "../dialogs/FullScreenDialog.js";
import { IconButton } from "../IconButton.js";
import { Inline } from "../Layout.js";
import { Notice } from "../Notice.js";
import { ScrollColumn } from "../ScrollColumn.js";
import { Typography } from "../Typography.js";
import { isOnMap } from "./tileSet.js";
import { TownMap } from "./TownMap.js";

const STEP_M = 10;

const DIRECTIONS = [
  { key: "west", icon: mdiArrowLeft, offset: { eastM: -STEP_M } },
  { key: "north", icon: mdiArrowUp, offset: { northM: STEP_M } },
  { key: "south", icon: mdiArrowDown, offset: { northM: -STEP_M } },
  { key: "east", icon: mdiArrowRight, offset: { eastM: STEP_M } },
];

/** A full-screen map whose pin starts at `initialPoint`, or at the town hall, and counts once confirmed. */
export function PinPicker({ initialPoint, notice, onConfirm, onClose }) {
  const { t } = useLocale();
  const { lat, lon } =
    initialPoint && isOnMap(initialPoint) ? initialPoint : town.townHall;
  const [pin, setPin] = useState({ lat, lon });

  return (
    <FullScreenDialog isWide title={t("map.pickerTitle")} onClose={onClose}>
      <TownMap
        center={pin}
        markers={[{ id: "pin", ...pin, onDragEnd: setPin }]}
        onPress={setPin}
        style={styles.map}
      />
      <ScrollColumn style={styles.panel}>
        {notice && <Notice isLive tone="warning" message={notice} />}
        <Typography variant="caption" isCentered>
          {t("map.pickerHint")}
        </Typography>
        <Inline>
          {DIRECTIONS.map(({ key, icon, offset }) => (
            <IconButton
              key={key}
              isOutlined
              icon={icon}
              label={t(`map.move.${key}`)}
              onPress={() => setPin(offsetPoint(pin, offset))}
              style={styles.arrow}
            />
          ))}
        </Inline>
        <Button
          icon={mdiCheck}
          label={t("map.confirm")}
          onPress={() => onConfirm(pin)}
        />
      </ScrollColumn>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 160 },
  panel: { flexGrow: 0, marginTop: spacing.sm },
  arrow: { flex: 1 },
});
