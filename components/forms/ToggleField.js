import { ToggleRow } from "../ToggleRow.js";
import { useFormField } from "./useFormField.js";

export function ToggleField({ name, label, hint }) {
  const { value, setValue } = useFormField(name);
  return (
    <ToggleRow label={label} hint={hint} value={value} onChange={setValue} />
  );
}
