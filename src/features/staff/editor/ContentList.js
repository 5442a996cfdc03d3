import mdiPlus from "@iconify-icons/mdi/plus.js";
import mdiTrayArrowUp from "@iconify-icons/mdi/tray-arrow-up.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { Button } from "../../../../components/Button.js";
import { ChipFilter } from "../../../../components/Chips.js";
import { EmptyCard, NoMatchCard } from "../../../../components/EmptyCard.js";
import { Inline, Stack } from "../../../../components/Layout.js";
import { Pill } from "../../../../components/Pill.js";
import { QueryList } from "../../../../components/QueryList.js";
import { SearchBox } from "../../../../components/SearchBox.js";
import { ToggleRow } from "../../../../components/ToggleRow.js";
import {
  CONTENT_TYPES,
  listVisibleStatuses,
} from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { selectStaffMember } from "../../../redux/staffSessionSlice.js";
import { CONTENT_ICONS } from "../shell/staffSections.js";
import { useUnsavedFormKeys } from "../shell/usePersistentForm.js";
import { NEW_ITEM_ID, useSelection } from "../shell/useSelection.js";
import { CONTENT_FORMS } from "./contentForms.js";
import { ContentStatusTag } from "./ContentStatusTag.js";
import { ContentTeaser } from "./ContentTeaser.js";
import { MoveButtons } from "./MoveButtons.js";
import { getFormKey } from "./useContentForm.js";
import { useEditorList } from "./useEditorList.js";

export function ContentList({ contentType }) {
  const { t, listOptions } = useLocale();
  const navigation = useNavigation();
  const member = useSelector(selectStaffMember);
  const unsavedFormKeys = useUnsavedFormKeys();
  const { selectedId, selectItem } = useSelection();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState(null);
  const [isPast, setIsPast] = useState(false);
  const list = useEditorList({ contentType, status, searchText, isPast });

  const isFiltered = Boolean(searchText || status || isPast);
  const hasEdits = (id) =>
    unsavedFormKeys.includes(getFormKey(contentType, id));

  function renderItem(item, index) {
    return (
      <Inline>
        <Stack fill>
          <ContentTeaser
            contentType={contentType}
            item={item}
            isSelected={item.id === selectedId}
            onPress={() => selectItem(item.id)}
          >
            <Inline wrap gap="xs">
              <ContentStatusTag status={item.status} />
              {item.ownerId !== member.id && (
                <Pill tone="info" label={t("editor.colleague")} />
              )}
              {hasEdits(item.id) && (
                <Pill tone="warning" label={t("editor.unsaved")} />
              )}
            </Inline>
          </ContentTeaser>
        </Stack>
        {CONTENT_TYPES[contentType].isOrdered && !isFiltered && (
          <MoveButtons
            contentType={contentType}
            item={item}
            previousItem={list.items[index - 1]}
            nextItem={list.items[index + 1]}
          />
        )}
      </Inline>
    );
  }

  const header = (
    <>
      <Inline wrap>
        <Button
          grow
          icon={mdiPlus}
          label={t(hasEdits(NEW_ITEM_ID) ? "editor.resume" : "editor.create")}
          onPress={() => selectItem(NEW_ITEM_ID)}
        />
        {CONTENT_FORMS[contentType].isImportable && (
          <Button
            grow
            variant="tonal"
            icon={mdiTrayArrowUp}
            label={t("importing.action")}
            onPress={() => navigation.navigate("StaffImport", { contentType })}
          />
        )}
      </Inline>
      <SearchBox
        label={t("editor.search")}

        onChange={setSearchText}
      />
      <ChipFilter
        label={t("common.status")}
        allLabel={t("common.all")}
        options={listOptions(
          ["draft", ...listVisibleStatuses(contentType)],
          "editor.statuses",
        )}
        value={status}
        onChange={setStatus}
      />
      {contentType === "events" && (
        <ToggleRow
          label={t("editor.pastEvents")}
          value={isPast}
          onChange={setIsPast}
        />
      )}
    </>
  );

  const emptyState = isFiltered ? (
    <NoMatchCard />
  ) : (
    <EmptyCard
      icon={CONTENT_ICONS[contentType]}
      title={t("editor.empty.title")}
      message={t("editor.empty.message")}
    />
  );

  return (
    <QueryList
      {...list}
      renderItem={renderItem}
      header={header}
      emptyState={emptyState}
    />
  );
}
