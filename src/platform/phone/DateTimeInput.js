import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { ConfirmDialog } from "../../../components/dialogs/ConfirmDialog.js";
import { Touchable } from "../../../components/Touchable.js";
import { Typography } from "../../../components/Typography.js";
import { town } from "../../../domain/town.js";
import {
  getTownClock,
  getTownDay,
  toInstant,
} from "../../../domain/townTime.js";
import { useLocale } from "../../i18n/useLocale.js";
import { useColors } from "../../theme/index.js";

const MODES = {
  date: {
    parseValue: (day) => toInstant(day, "12:00"),
    serializeValue: getTownDay,
  },
  time: {
    parseValue: (clock) => toInstant(getTownDay(Date.now()), clock),
    serializeValue: getTownClock,
  },
};

/** Opens the system's picker, set to the town's time zone rather than the phone's. */
export function DateTimeInput({ mode, label, value, onChange, style }) {
  const { t, language, formatDay } = useLocale();
  const colors = useColors();
  const [iosDate, setIosDate] = useState(null);
  const { parseValue, serializeValue } = MODES[mode];
  const pickerProps = { mode, timeZoneName: town.timeZone };

  function confirmDate(date) {
    setIosDate(null);
    onChange(serializeValue(date.getTime()));
  }

  function openPicker() {
    const date = new Date(value ? parseValue(value) : Date.now());
    if (Platform.OS === "ios") return setIosDate(date);
    DateTimePickerAndroid.open({
      ...pickerProps,
      value: date,
      is24Hour: true,
      onValueChange: (_, pickedDate) => confirmDate(pickedDate),
    });
  }

  const valueText =
    value && mode === "date"
      ? formatDay(value, "date")
      : (value ?? t("form.choose"));
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={style}
      >
        <Typography color={value ? "title" : "muted"}>{valueText}</Typography>
      </Touchable>
      {iosDate && (
        <ConfirmDialog
          title={label}
          confirmLabel={t("common.confirm")}
          onConfirm={() => confirmDate(iosDate)}
          onClose={() => setIosDate(null)}
        >
          <NativePicker
            {...pickerProps}
            display={mode === "date" ? "inline" : "spinner"}
            locale={language === "fr" ? "fr-FR" : "en-GB"}
            accentColor={colors.primary}
            value={iosDate}
            onValueChange={(_, pickedDate) => setIosDate(pickedDate)}
            style={styles.iosPicker}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The picker has a fixed width, which on a narrow phone extends into the dialog's padding.
  iosPicker: { alignSelf: "center" },
});
