import mdiClockOutline from "@iconify-icons/mdi/clock-outline.js";
import mdiDirections from "@iconify-icons/mdi/directions.js";
import mdiEmailOutline from "@iconify-icons/mdi/email-outline.js";
import mdiMapMarkerOutline from "@iconify-icons/mdi/map-marker-outline.js";
import mdiPhoneOutline from "@iconify-icons/mdi/phone-outline.js";
import mdiWeb from "@iconify-icons/mdi/web.js";
import { Button } from "../../../components/Button.js";
import { Card } from "../../../components/Card.js";
import { Fact } from "../../../components/Fact.js";
import { Inline } from "../../../components/Layout.js";
import { StaticMap } from "../../../components/maps/StaticMap.js";
import {
  buildMailUrl,
  buildPhoneUrl,
  isAllowedLink,
} from "../../../domain/contact.js";
import { hasCoordinates } from "../../../domain/geo.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { usePlatform } from "../../hooks/useServices.js";
import { useLocale } from "../../i18n/useLocale.js";

const FACT_ICONS = {
  hours: mdiClockOutline,
  address: mdiMapMarkerOutline,
  phone: mdiPhoneOutline,
  email: mdiEmailOutline,
};

/** The buttons, facts and map of a guide entry or of the town hall. Absent fields show nothing. */
export function ContactDetails({ place }) {
  const { t } = useLocale();
  const { buildMapsUrl } = usePlatform();
  const openLink = useOpenLink();
  const { phone, email, website, address } = place;

  const actions = [
    { key: "call", icon: mdiPhoneOutline, url: phone && buildPhoneUrl(phone) },
    { key: "write", icon: mdiEmailOutline, url: email && buildMailUrl(email) },
    { key: "website", icon: mdiWeb, url: isAllowedLink(website) && website },
    {
      key: "directions",
      icon: mdiDirections,
      url:
        (hasCoordinates(place) || address) &&
        buildMapsUrl(place, { withDirections: true }),
    },
  ].filter((action) => action.url);
  const facts = Object.entries(FACT_ICONS).filter(([field]) => place[field]);

  return (
    <>
      <Inline wrap>
        {actions.map(({ key, icon, url }, index) => (
          <Button
            key={key}
            grow
            variant={index === 0 ? "primary" : "tonal"}
            icon={icon}
            label={t(`contact.${key}`)}
            onPress={() => openLink(url)}
          />
        ))}
      </Inline>
      {facts.length > 0 && (
        <Card>
          {facts.map(([field, icon]) => (
            <Fact
              key={field}
              icon={icon}
              label={t(`fields.${field}`)}
              value={place[field]}
            />
          ))}
        </Card>
      )}
      <StaticMap point={place} />
    </>
  );
}
