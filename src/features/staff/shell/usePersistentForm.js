import { useFormik } from "formik";
import { useEffect, useEffectEvent, useMemo } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import {
  editsChanged,
  selectUnsavedForms,
} from "../../../redux/unsavedEditsSlice.js";

function useStaffId() {
  return useSelector((state) => selectStaffMember(state)?.id);
}

function findEdits(values, savedValues) {
  // An emptied input holds "", where a saved item holds null.
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => (value ?? "") !== (savedValues[name] ?? ""),
    ),
  );
}

/** Returns the keys of the forms in which the staff member has unsaved edits. */
export function useUnsavedFormKeys() {
  const staffId = useStaffId();
  return useSelector(
    (state) => Object.keys(selectUnsavedForms(state, staffId) ?? {}),
    shallowEqual,
  );
}

/**
 * Creates a Formik form whose values are `savedValues` with the staff member's unsaved
 * edits on top. The edits are stored under `formKey`, so they outlive the screen,
 * and are applied again when `savedValues` (which must be memoised) changes.
 */
export function usePersistentForm({
  formKey,
  savedValues,
  onSubmit,
  ...formikConfig
}) {
  const store = useStore();
  const staffId = useStaffId();

  const initialValues = useMemo(
    () => ({
      ...savedValues,
      ...selectUnsavedForms(store.getState(), staffId)?.[formKey],
    }),
    [savedValues, store, staffId, formKey],
  );

  function storeEdits(values) {
    store.dispatch(
      editsChanged({ staffId, formKey, edits: findEdits(values, savedValues) }),
    );
  }

  // The store is cleared directly, because the screen may close before a submit ends.
  function resetForm(formik, values = savedValues) {
    storeEdits(savedValues);
    formik.resetForm({ values });
  }

  const form = useFormik({
    ...formikConfig,
    initialValues,
    enableReinitialize: true,
    onSubmit: (values, helpers) =>
      onSubmit(values, { ...helpers, resetValues: () => resetForm(helpers) }),
  });

  const handleValuesChange = useEffectEvent(storeEdits);
  useEffect(() => handleValuesChange(form.values), [form.values]);
  useEffect(() => handleValuesChange(initialValues), [initialValues]);

  return {
    form,
    hasEdits: useUnsavedFormKeys().includes(formKey),
    resetValues: (values) => resetForm(form, values),
  };
}
