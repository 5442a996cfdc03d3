import mdiClose from "@iconify-icons/mdi/close.js";
import { usePlatform } from "../../src/hooks/useServices.js";
import { useLocale } from "../../src/i18n/useLocale.js";
import { IconButton } from "../IconButton.js";
import { Inline, Stack } from "../Layout.js";
import { FieldFrame } from "./FieldFrame.js";
import { useFormField } from "./useFormField.js";
import { useInputStyle } from "./useInputStyle.js";

/** The platform's picker for a day ("YYYY-MM-DD") or, with `mode="time"`, a clock ("HH:mm"). */
export function DateTimeField({
  name,
  label,
  mode = "date",
  isOptional,
  onChange,
  ...frameProps
}) {
  const { t } = useLocale();
  const { DateTimeInput } = usePlatform();
  const { value, setValue, error, markTouched } = useFormField(name);
  const inputStyle = useInputStyle(Boolean(error));

  return (
    <FieldFrame
      {...frameProps}
      label={label}
      isOptional={isOptional}
      error={error}
    >
      <Inline gap="xs">
        <Stack fill>
          <DateTimeInput
            mode={mode}
            label={label}
            value={value}
            onChange={onChange ?? setValue}
            onBlur={markTouched}
            style={inputStyle}
          />
        </Stack>
        {isOptional && value && (
          <IconButton
            icon={mdiClose}
            label={t("form.clear", { label })}
            onPress={() => setValue(null)}
          />
        )}
      </Inline>
    </FieldFrame>
  );
}
