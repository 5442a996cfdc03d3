import { useFormikContext } from "formik";
import { Form } from "../forms/Form.js";
import { ConfirmDialog } from "./ConfirmDialog.js";

function SubmitDialog(dialogProps) {
  const { submitForm } = useFormikContext();
  return <ConfirmDialog {...dialogProps} onConfirm={submitForm} />;
}

/** A ConfirmDialog whose children are form fields, and whose confirm button submits them. */
export function FormDialog({
  schema,
  initialValues,
  onSubmit,
  ...dialogProps
}) {
  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={onSubmit}>
      <SubmitDialog {...dialogProps} />
    </Form>
  );
}
