import { Card } from "../../../components/Card.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { Typography } from "../../../components/Typography.js";
import { town } from "../../../domain/town.js";
import { useLocale } from "../../i18n/useLocale.js";
import { NotFoundScreen } from "../more/NotFoundScreen.js";
import { buildLegalSections, LEGAL_DOCUMENTS } from "./legalSections.js";

export function LegalScreen({ route }) {
  const locale = useLocale();
  const { document } = route.params;
  if (!LEGAL_DOCUMENTS.includes(document)) return <NotFoundScreen />;

  return (
    <Page title={locale.t(`legal.${document}.title`)}>
      <ScrollColumn>
        {buildLegalSections(document, town, locale).map(({ title, text }) => (
          <Card key={title} title={title}>
            <Typography selectable>{text}</Typography>
          </Card>
        ))}
      </ScrollColumn>
    </Page>
  );
}
