import { useState } from "react";
import { Dialog } from "../../../../components/dialogs/Dialog.js";
import { MenuGroup, MenuItem } from "../../../../components/Menu.js";
import { Notice } from "../../../../components/Notice.js";
import { SectionHeading } from "../../../../components/SectionHeading.js";
import { COLUMN_FIELDS } from "../../../../domain/content/imports.js";
import { useLocale } from "../../../i18n/useLocale.js";

const EXAMPLE_LENGTH = 80;

/** Shows which column feeds each field, and lets the editor change it. */
export function ColumnsCard({
  table: { headings, examples, columns },
  onChange,
}) {
  const { t } = useLocale();
  const [editedField, setEditedField] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFields = COLUMN_FIELDS.filter(
    (field) => isExpanded || field === "name" || columns[field] !== null,
  );
  const getHeading = (index) =>
    headings[index] || t("importing.columns.unnamed", { number: index + 1 });

  function chooseColumn(index) {
    onChange({ ...columns, [editedField]: index });
    setEditedField(null);
  }

  return (
    <>
      <SectionHeading
        title={t("importing.columns.title")}
        linkLabel={!isExpanded && t("importing.columns.showAll")}
        onLinkPress={() => setIsExpanded(true)}
      />
      {columns.name === null && (
        <Notice
          isLive
          tone="warning"
          message={t("importing.columns.nameRequired")}
        />
      )}
      <MenuGroup>
        {shownFields.map((field) => (
          <MenuItem
            key={field}
            title={t(`fields.${field}`)}
            subtitle={
              columns[field] === null
                ? t("importing.columns.none")
                : t("importing.columns.source", {
                    heading: getHeading(columns[field]),
                  })
            }
            onPress={() => setEditedField(field)}
          />
        ))}
      </MenuGroup>
      {editedField && (
        <Dialog
          title={t("importing.columns.choose", {
            field: t(`fields.${editedField}`),
          })}
          onClose={() => setEditedField(null)}
        >
          <MenuGroup>
            <MenuItem
              title={t("importing.columns.none")}
              onPress={() => chooseColumn(null)}
            />
            {headings.map((_, index) => (
              <MenuItem
                key={index}
                title={getHeading(index)}
                subtitle={examples[index]?.slice(0, EXAMPLE_LENGTH)}
                onPress={() => chooseColumn(index)}
              />
            ))}
          </MenuGroup>
        </Dialog>
      )}
    </>
  );
}
