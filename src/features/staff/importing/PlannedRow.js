import { Inline } from "../../../../components/Layout.js";
import { ListItemCard } from "../../../../components/Menu.js";
import { Pill } from "../../../../components/Pill.js";
import { Typography } from "../../../../components/Typography.js";
import { useLocale } from "../../../i18n/useLocale.js";

const ACTION_TONES = { create: "success", update: "info", skip: "neutral" };

export function PlannedRow({
  row: {
    label,
    lineNumber,
    startAt,
    allDay,
    action,
    reason,
    parameters,
    warnings,
  },
}) {
  const { t, formatInstant } = useLocale();
  const source = [
    lineNumber && t("importing.line", { number: lineNumber }),
    startAt && formatInstant(startAt, allDay ? "date" : "dateTime"),
  ];

  return (
    <ListItemCard title={label || t("importing.untitled")}>
      <Inline wrap>
        <Pill
          tone={ACTION_TONES[action]}
          label={t(`importing.groups.${action}`)}
        />
        <Typography variant="caption">
          {source.filter(Boolean).join(" · ")}
        </Typography>
      </Inline>
      <Typography variant="caption">
        {t(`importReasons.${reason}`, { replace: parameters })}
      </Typography>
      {warnings.map((warning, index) => (
        <Typography key={index} variant="label" color="warning">
          {t(`importReasons.${warning.reason}`, { replace: warning })}
        </Typography>
      ))}
    </ListItemCard>
  );
}
