import { Inline } from "../../../components/Layout.js";
import { MarkdownText } from "../../../components/MarkdownText.js";
import { ArticleImage } from "../../../components/media/ArticleImage.js";
import { Pill } from "../../../components/Pill.js";
import { Typography } from "../../../components/Typography.js";
import { findLabel, town } from "../../../domain/town.js";
import { useLocale } from "../../i18n/useLocale.js";

export function NewsDetails({ item }) {
  const { language, formatInstant } = useLocale();
  return (
    <>
      <ArticleImage imageUrl={item.imageUrl} alt={item.imageAlt} />
      <Inline wrap>
        <Pill
          tone="accent"
          label={findLabel(town.newsCategories, item.category, language)}
        />
        <Typography variant="caption">
          {formatInstant(item.publishedAt, "date")}
        </Typography>
      </Inline>
      <Typography variant="display" level={2}>
        {item.title}
      </Typography>
      <MarkdownText source={item.body} />
    </>
  );
}
