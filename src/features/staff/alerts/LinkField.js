import mdiClose from "@iconify-icons/mdi/close.js";
import mdiLinkVariant from "@iconify-icons/mdi/link-variant.js";
import { useState } from "react";
import { Button } from "../../../../components/Button.js";
import { ChipGroup } from "../../../../components/Chips.js";
import { FullScreenDialog } from "../../../../components/dialogs/FullScreenDialog.js";
import { NoMatchCard } from "../../../../components/EmptyCard.js";
import { FieldFrame } from "../../../../components/forms/FieldFrame.js";
import { useFormField } from "../../../../components/forms/useFormField.js";
import { IconButton } from "../../../../components/IconButton.js";
import { ListItemCard } from "../../../../components/Menu.js";
import { QueryList } from "../../../../components/QueryList.js";
import { SearchBox } from "../../../../components/SearchBox.js";
import {
  CONTENT_TYPE_NAMES,
  getContentTitle,
} from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { ContentTeaser } from "../editor/ContentTeaser.js";
import { useEditorList } from "../editor/useEditorList.js";
import { CONTENT_ICONS } from "../shell/staffSections.js";

function PublishedContentList({ onSelect }) {
  const { t } = useLocale();
  const [contentType, setContentType] = useState("news");
  const [searchText, setSearchText] = useState("");
  const list = useEditorList({ contentType, status: "published", searchText });
  const typeOptions = CONTENT_TYPE_NAMES.map((value) => ({
    value,
    label: t(`${value}.title`),
  }));

  return (
    <QueryList
      {...list}
      emptyState={<NoMatchCard />}
      renderItem={(item) => (
        <ContentTeaser
          contentType={contentType}
          item={item}
          onPress={() =>
            onSelect({
              contentType,
              contentId: item.id,
              title: getContentTitle(contentType, item),
            })
          }
        />
      )}
      header={
        <>
          <SearchBox
            label={t("editor.search")}

            onChange={setSearchText}
          />
          <ChipGroup
            label={t("alertSending.linkType")}
            options={typeOptions}
            value={contentType}
            onChange={setContentType}
          />
        </>
      }
    />
  );
}

/** The value is null or the `{contentType, contentId, title}` of a published item. */
export function LinkField({ name, label }) {
  const { t } = useLocale();
  const { value: link, setValue } = useFormField(name);
  const [isPicking, setIsPicking] = useState(false);

  function selectLink(newLink) {
    setValue(newLink);
    setIsPicking(false);
  }

  return (
    <FieldFrame label={label} isOptional hint={t("alertSending.linkHint")}>
      {link ? (
        <ListItemCard
          icon={CONTENT_ICONS[link.contentType]}
          title={link.title}
          trailing={
            <IconButton
              icon={mdiClose}
              label={t("alertSending.removeLink")}
              onPress={() => setValue(null)}
            />
          }
        />
      ) : (
        <Button
          variant="tonal"
          icon={mdiLinkVariant}
          label={t("alertSending.chooseLink")}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <FullScreenDialog
          title={t("alertSending.chooseLink")}
          onClose={() => setIsPicking(false)}
        >
          <PublishedContentList onSelect={selectLink} />
        </FullScreenDialog>
      )}
    </FieldFrame>
  );
}
