import { useFormikContext } from "formik";
import { StyleSheet } from "react-native";
import { ChoiceField } from "../../../../../components/forms/ChoiceField.js";
import { DateTimeField } from "../../../../../components/forms/DateTimeField.js";
import { ToggleField } from "../../../../../components/forms/ToggleField.js";
import { Inline } from "../../../../../components/Layout.js";
import {
  getWeekdayOrdinal,
  REPEAT_FREQUENCIES,
} from "../../../../../domain/content/events.js";
import { isValidDay } from "../../../../../domain/townTime.js";
import { useLocale } from "../../../../i18n/useLocale.js";

function RepeatFields({ startDay, frequency }) {
  const { t, formatDay } = useLocale();
  const dayWords = {
    weekday: formatDay(startDay, "weekday"),
    dayOfMonth: formatDay(startDay, "date").split(" ")[0],
    nth: t(`editor.repeat.ordinals.${getWeekdayOrdinal(startDay)}`),
  };
  const options = [null, ...REPEAT_FREQUENCIES].map((value) => ({
    value,
    label: t(`editor.repeat.${value ?? "never"}`, dayWords),
  }));

  return (
    <>
      <ChoiceField
        name="frequency"
        label={t("fields.frequency")}
        options={options}
      />
      {frequency && (
        <DateTimeField
          name="untilDay"
          label={t("fields.untilDay")}
          hint={t("editor.hints.repeat")}
        />
      )}
    </>
  );
}

export function ScheduleFields({ canRepeat }) {
  const { t } = useLocale();
  const { values, setValues } = useFormikContext();
  const { allDay, startDay, endDay, frequency } = values;

  // The end of a one-day event follows its start.
  function changeStartDay(newDay) {
    setValues({
      ...values,
      startDay: newDay,
      endDay: !endDay || endDay === startDay ? newDay : endDay,
    });
  }

  return (
    <>
      <ToggleField name="allDay" label={t("fields.allDay")} />
      <Inline wrap style={styles.row}>
        <DateTimeField
          name="startDay"
          label={t("fields.startDay")}
          onChange={changeStartDay}
          style={styles.day}
        />
        {!allDay && (
          <DateTimeField
            name="startClock"
            label={t("fields.startClock")}
            mode="time"
            style={styles.clock}
          />
        )}
      </Inline>
      <Inline wrap style={styles.row}>
        <DateTimeField
          name="endDay"
          label={t("fields.endDay")}
          style={styles.day}
        />
        {!allDay && (
          <DateTimeField
            name="endClock"
            label={t("fields.endClock")}
            mode="time"
            style={styles.clock}
          />
        )}
      </Inline>
      {canRepeat && isValidDay(startDay) && (
        <RepeatFields startDay={startDay} frequency={frequency} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  day: { flexGrow: 1, flexBasis: 170 },
  clock: { flexGrow: 1, flexBasis: 125 },
});
