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

/** Returns the keys of the forms in which the signed-in editor has unsaved edits. */
export function useUnsavedFormKeys() {
  const staffId = useStaffId();
  return useSelector(
    (state) => Object.keys(selectUnsavedForms(state, staffId) ?? {}),
    shallowEqual,
  );
}

/**
 * Creates a Formik form whose values are `savedValues` with the editor's unsaved
 * edits on top. The edits are stored under `formKey`, so they outlive the screen,
 * and are applied again when `savedValues` (which must be memoised) changes.
 */
export function usePersistentForm({ formKey, savedValues, ...formikConfig }) {
  const store = useStore();
  const staffId = useStaffId();

  const initialValues = useMemo(
    () => ({
      ...savedValues,
      ...selectUnsavedForms(store.getState(), staffId)?.[formKey],
    }),
    [savedValues, store, staffId, formKey],
  );
  const form = useFormik({
    ...formikConfig,
    initialValues,
    enableReinitialize: true,
  });

  function storeEdits(values) {
    store.dispatch(
      editsChanged({ staffId, formKey, edits: findEdits(values, savedValues) }),
    );
  }
  const handleValuesChange = useEffectEvent(storeEdits);
  useEffect(() => handleValuesChange(form.values), [form.values]);
  useEffect(() => handleValuesChange(initialValues), [initialValues]);

  function resetValues(values = savedValues) {
    storeEdits(savedValues);
    form.resetForm({ values });
  }

  return {
    form,
    hasEdits: useUnsavedFormKeys().includes(formKey),
    resetValues,
  };
}
