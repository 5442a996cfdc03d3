import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { useFormik } from "formik";
import { useEffect, useState } from "react";
import { MAX_IMPORT_BYTES } from "../../../../domain/content/imports.js";
import { findFieldErrors } from "../../../../domain/validation.js";
import { useDebounce } from "../../../hooks/useDebounce.js";
import { usePlatform } from "../../../hooks/useServices.js";
import { useImportContentMutation } from "../../../redux/editorApi.js";
import { IMPORT_KINDS } from "./importKinds.js";

/** The state of one import. The preview follows the file and the options. */
export function useImport(contentType) {
  const { functionName, optionsSchema, buildDefaults } =
    IMPORT_KINDS[contentType];
  const { deleteTemporaryFile, readPickedFile } = usePlatform();
  const [requestPreview, preview] = useImportContentMutation();
  const [requestImport, outcome] = useImportContentMutation();
  const [file, setFile] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [batchId] = useState(randomUUID);
  const [initialValues] = useState(buildDefaults);

  function refreshPreview() {
    requestPreview(preview.originalArgs);
  }

  const form = useFormik({
    initialValues,
    initialTouched: { firstDay: true, lastDay: true },
    validate: (options) => findFieldErrors(optionsSchema, options),
    async onSubmit(options) {
      const { error } = await requestImport({
        ...options,
        functionName,
        file: file.base64,
        batchId,
      });
      // Part of the plan may have been written, so the preview is out of date.
      if (error) refreshPreview();
    },
  });

  const options = useDebounce(form.values, 400);
  useEffect(() => {
    if (file && optionsSchema.isValidSync(options))
      requestPreview({ ...options, functionName, file: file.base64 });
  }, [file, options, optionsSchema, functionName, requestPreview]);

  async function loadFile(asset) {
    if (asset.size > MAX_IMPORT_BYTES)
      return setFileError({ reason: "fileTooLarge" });
    if (asset.size === 0) return setFileError({ reason: "emptyFile" });

    const base64 = await readPickedFile(asset);
    if (form.values.columns) form.setFieldValue("columns", null);
    setFileError(null);
    setFile({ name: asset.name, base64 });
  }

  async function pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset)
      await loadFile(asset).finally(() => deleteTemporaryFile(asset.uri));
  }

  const isPreviewCurrent = options === form.values && form.isValid;
  return {
    form,
    file,
    batchId,
    pickFile: () =>
      pickFile().catch(() => setFileError({ reason: "fileUnreadable" })),
    plan: isPreviewCurrent ? preview.data : undefined,
    isPreviewing:
      Boolean(file) &&
      form.isValid &&
      (options !== form.values || preview.isLoading),
    retryPreview:
      preview.error && preview.error.code !== "refused" && refreshPreview,
    outcome: outcome.data,
    error: fileError ?? preview.error ?? outcome.error,
  };
}
