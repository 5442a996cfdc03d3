import { ChipGroup } from "../Chips.js";
import { FieldFrame } from "./FieldFrame.js";
import { useFormField } from "./useFormField.js";

export function ChoiceField({ name, label, options, ...frameProps }) {
  const { value, setValue, error } = useFormField(name);
  return (
    <FieldFrame {...frameProps} label={label} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
