import { useColorScheme } from "react-native";

export function DateTimeInput({ mode, label, value, onChange, onBlur, style }) {
  const colorScheme = useColorScheme();
  return (
    <input
      type={mode}
      aria-label={label}
      // Without a maximum, the year field takes six digits.
      max={mode === "date" ? "2199-12-31" : undefined}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      onBlur={onBlur}
      style={{ ...style, colorScheme, boxSizing: "border-box", width: "100%" }}
    />
  );
}
