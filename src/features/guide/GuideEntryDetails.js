import { Inline } from "../../../components/Layout.js";
import { MarkdownText } from "../../../components/MarkdownText.js";
import { Pill } from "../../../components/Pill.js";
import { Typography } from "../../../components/Typography.js";
import { useLocale } from "../../i18n/useLocale.js";
import { ContactDetails } from "./ContactDetails.js";

export function GuideEntryDetails({ item }) {
  const { t } = useLocale();
  return (
    <>
      <Inline>
        <Pill tone="accent" label={t(`guide.categories.${item.category}`)} />
      </Inline>
      <Typography variant="display" level={2}>
        {item.name}
      </Typography>
      <MarkdownText source={item.description} />
      <ContactDetails place={item} />
    </>
  );
}
