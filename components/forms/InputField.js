import { useFormikContext } from "formik";
import { TextInput } from "react-native";
import { countCharacters } from "../../domain/text.js";
import { textStyles, useColors } from "../../src/theme/index.js";
import { Typography } from "../Typography.js";
import { FieldFrame } from "./FieldFrame.js";
import { useFormField } from "./useFormField.js";
import { useInputStyle } from "./useInputStyle.js";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const KEYBOARDS = {
  email: { ...VERBATIM, inputMode: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  phone: { inputMode: "tel" },
  integer: { inputMode: "numeric" },
  password: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: "current-password",
  },
};

function CharacterCounter({ text, limit }) {
  const count = countCharacters(text);
  return (
    <Typography variant="small" color={count > limit ? "danger" : "muted"}>
      {`${count} / ${limit}`}
    </Typography>
  );
}

/**
 * A text field. `keyboard` is a key of KEYBOARDS. `characterLimit` shows a
 * counter but never cuts the text. `toolbar` goes between the label and the input.
 */
export function InputField({
  name,
  label,
  isOptional,
  hint,
  keyboard,
  lineCount = 1,
  characterLimit,
  submitsOnEnter,
  toolbar,
  ...inputProps
}) {
  const colors = useColors();
  const { submitForm, isSubmitting } = useFormikContext();
  const { value, setValue, error, markTouched } = useFormField(name);
  const inputStyle = useInputStyle(Boolean(error));
  const text = String(value ?? "");
  const { lineHeight } = textStyles.body;
  const counter = characterLimit && (
    <CharacterCounter text={text} limit={characterLimit} />
  );

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      counter={counter}
      error={error}
    >
      {toolbar}
      <TextInput
        {...KEYBOARDS[keyboard]}
        {...inputProps}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={text}
        // A successful submit resets the form, which would lose text typed meanwhile.
        readOnly={isSubmitting}
        onChangeText={(newText) => setValue(newText)}
        onBlur={markTouched}
        onSubmitEditing={submitsOnEnter ? submitForm : undefined}
        multiline={lineCount > 1}
        // iOS moves a multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[
          inputStyle,
          lineCount > 1 && {
            minHeight: (lineCount + 1) * lineHeight,
            lineHeight,
            textAlignVertical: "top",
          },
        ]}
      />
    </FieldFrame>
  );
}
