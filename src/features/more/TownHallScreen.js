import { Inline } from "../../../components/Layout.js";
import { Crest } from "../../../components/media/Crest.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { Typography } from "../../../components/Typography.js";
import { town } from "../../../domain/town.js";
import { useLocale } from "../../i18n/useLocale.js";
import { ContactDetails } from "../guide/ContactDetails.js";

export function TownHallScreen() {
  const { t, language } = useLocale();
  const name = t("townHall.name");
  return (
    <Page title={t("townHall.title")}>
      <ScrollColumn>
        <Inline wrap>
          <Crest />
          <Typography variant="display" level={2}>
            {name}
          </Typography>
        </Inline>
        <ContactDetails
          place={{
            ...town.townHall,
            name,
            hours: town.townHall.hours[language],
          }}
        />
      </ScrollColumn>
    </Page>
  );
}
