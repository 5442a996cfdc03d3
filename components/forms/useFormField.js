import { useField, useFormikContext } from "formik";

/** Returns a Formik field. Its `error` is set only once the field was left or the form submitted. */
export function useFormField(name) {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField(name);
  return {
    value,
    setValue,
    error: touched || submitCount > 0 ? error : undefined,
    markTouched: () => setTouched(true),
  };
}
