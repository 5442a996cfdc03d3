import { randomUUID } from "expo-crypto";
import { useMemo, useRef, useState } from "react";
import { useToast } from "../../../../components/Toast.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useSaveContentMutation } from "../../../redux/editorApi.js";
import { usePersistentForm } from "../shell/usePersistentForm.js";
import { NEW_ITEM_ID, useSelection } from "../shell/useSelection.js";
import {
  buildFormValues,
  findFormErrors,
  parseFormValues,
} from "./formValues.js";

export function getFormKey(contentType, id) {
  return `${contentType}/${id}`;
}

/** The form of `item`, or of a new item if it is null, and the actions that need it to be valid. */
export function useContentForm(contentType, item) {
  const { t } = useLocale();
  const showToast = useToast();
  const { replaceSelection } = useSelection();
  const [saveContent, { error }] = useSaveContentMutation();
  const [previewItem, setPreviewItem] = useState(null);
  const [copyId] = useState(() => randomUUID());
  const pendingAction = useRef(null);

  const { form, hasEdits, resetValues } = usePersistentForm({
    formKey: getFormKey(contentType, item?.id ?? NEW_ITEM_ID),
    savedValues: useMemo(
      () => buildFormValues(contentType, item),
      [contentType, item],
    ),
    validate: (values) => findFormErrors(contentType, values),
    onSubmit: async (values) => pendingAction.current(values),
  });

  function submitWith(action) {
    pendingAction.current = action;
    form.submitForm();
  }

  function saveAs(status) {
    submitWith(async (values) => {
      const { fields, repeats } = parseFormValues(contentType, values, {
        item,
        status,
      });
      // Stored with the edits, so that saving again after a lost answer creates nothing twice.
      const creationId = values.creationId ?? randomUUID();
      if (!item || repeats.length > 0)
        form.setFieldValue("creationId", creationId);

      const id = item?.id ?? creationId;
      const result = await saveContent({
        contentType,
        id,
        status,
        fields,
        repeats,
        batchId: creationId,
      });
      if (result.error) return;

      showToast(
        repeats.length > 0
          ? t("editor.saved.series", { count: repeats.length + 1 })
          : t(`editor.saved.${status}`),
      );
      resetValues(buildFormValues(contentType, item && fields));
      if (!item) replaceSelection(id);
    });
  }

  function saveCopy() {
    submitWith(async (values) => {
      // A copied news item is dated when it is published.
      const copyValues =
        contentType === "news" ? { ...values, publishedDay: null } : values;
      const { fields } = parseFormValues(contentType, copyValues, {
        status: "draft",
      });
      const result = await saveContent({
        contentType,
        id: copyId,
        status: "draft",
        fields,
      });
      if (result.error) return;
      showToast(t("editor.saved.copy"));
      replaceSelection(copyId);
    });
  }

  function openPreview() {
    submitWith((values) =>
      setPreviewItem({
        ...parseFormValues(contentType, values, { item, status: "published" })
          .fields,
        id: item?.id ?? NEW_ITEM_ID,
        status: item?.status,
      }),
    );
  }

  return {
    form,
    hasEdits,
    isBusy: form.isSubmitting || form.status === "uploading",
    error,
    previewItem,
    resetValues,
    saveAs,
    saveCopy,
    openPreview,
    closePreview: () => setPreviewItem(null),
  };
}
