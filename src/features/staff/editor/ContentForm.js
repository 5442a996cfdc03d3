import mdiEyeOutline from "@iconify-icons/mdi/eye-outline.js";
import { FormikProvider } from "formik";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { FullScreenDialog } from "../../../../components/dialogs/FullScreenDialog.js";
import { Inline, Stack } from "../../../../components/Layout.js";
import { ErrorNotice, Notice } from "../../../../components/Notice.js";
import { Pill } from "../../../../components/Pill.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { removeImages } from "../../../../domain/images.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import { createThemedStyles, spacing } from "../../../theme/index.js";
import { CONTENT_FORMS } from "./contentForms.js";
import { ContentStatusTag } from "./ContentStatusTag.js";
import { DiscardEditsButton } from "./DiscardEditsButton.js";
import { ItemActions } from "./ItemActions.js";
import { TakeOverNotice } from "./TakeOverNotice.js";
import { useContentForm } from "./useContentForm.js";

function SaveButtons({ status, editor: { saveAs, isBusy } }) {
  const { t } = useLocale();
  if (status !== "draft")
    return (
      <Button
        label={t("common.save")}
        isLoading={isBusy}
        onPress={() => saveAs(status)}
      />
    );
  return (
    <Inline wrap>
      <Button
        grow
        variant="tonal"
        label={t("common.save")}
        disabled={isBusy}
        onPress={() => saveAs("draft")}
      />
      <Button
        grow
        label={t("editor.actions.publish")}
        disabled={isBusy}
        onPress={() => saveAs("published")}
      />
    </Inline>
  );
}

/** `item` is null for a new item. With `isDeleted`, it is the last known version, which saving recreates. */
export function ContentForm({ contentType, item, isDeleted }) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const member = useSelector(selectStaffMember);
  const editor = useContentForm(contentType, item);
  const { buildSections, Preview } = CONTENT_FORMS[contentType];
  const storedItem = isDeleted ? null : item;
  const status = storedItem?.status ?? "draft";
  const isOwner = !storedItem || storedItem.ownerId === member.id;

  // Deleting an item deletes its images, so the recreated one cannot refer to them.
  const { setValues } = editor.form;
  useEffect(() => {
    if (isDeleted) setValues((values) => removeImages(values, item.imageIds));
  }, [isDeleted, item, setValues]);

  return (
    <FormikProvider value={editor.form}>
      <ScrollColumn>
        <Inline wrap gap="xs">
          <ContentStatusTag status={status} />
          {editor.hasEdits && (
            <Pill tone="warning" label={t("editor.unsaved")} />
          )}
          <Stack fill />

          <Button
            variant="text"
            icon={mdiEyeOutline}
            label={t("editor.preview")}
            onPress={editor.openPreview}
          />
        </Inline>
        {isDeleted && (
          <Notice
            isLive
            tone="warning"
            message={t("editor.deletedMeanwhile")}
          />
        )}
        {Object.entries(buildSections(locale, item)).map(
          ([sectionKey, fields]) => (
            <Card key={sectionKey} title={t(`editor.sections.${sectionKey}`)}>
              {fields.map(([Field, name, fieldProps]) => (
                <Field
                  key={name}
                  name={name}
                  label={t(`fields.${name}`)}
                  {...fieldProps}
                />
              ))}
            </Card>
          ),
        )}
        {storedItem && (
          <ItemActions
            contentType={contentType}
            item={storedItem}
            isOwner={isOwner}
            editor={editor}
          />
        )}
        {editor.hasEdits && (
          <DiscardEditsButton onDiscard={editor.resetValues} />
        )}
      </ScrollColumn>
      <ScrollColumn style={styles.footer}>
        <ErrorNotice error={editor.error} />
        {isOwner ? (
          <SaveButtons status={status} editor={editor} />
        ) : (
          <TakeOverNotice contentType={contentType} item={item} />
        )}
      </ScrollColumn>
      {editor.previewItem && (
        <FullScreenDialog
          title={t("editor.preview")}
          onClose={editor.closePreview}
        >
          <ScrollColumn>
            <Preview item={editor.previewItem} />
          </ScrollColumn>
        </FullScreenDialog>
      )}
    </FormikProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "45%",
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
