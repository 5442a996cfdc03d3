import { useFormikContext } from "formik";
import { Button } from "../Button.js";

export function SubmitButton({ isLoading, ...buttonProps }) {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <Button
      {...buttonProps}
      isLoading={isLoading || isSubmitting}
      onPress={submitForm}
    />
  );
}
