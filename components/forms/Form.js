import { Formik } from "formik";
import { findFieldErrors } from "../../domain/validation.js";

/** A Formik form validated by a domain `schema`. `onSubmit` receives the cast values. */
export function Form({ schema, onSubmit, children, ...formikProps }) {
  return (
    <Formik
      {...formikProps}
      validate={(values) => findFieldErrors(schema, values)}
      onSubmit={async (values, helpers) =>
        onSubmit(schema.cast(values), helpers)
      }
    >
      <>{children}</>
    </Formik>
  );
}
