import mdiMapOutline from "@iconify-icons/mdi/map-outline.js";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { StaticMap } from "../../../../components/maps/StaticMap.js";
import { Notice } from "../../../../components/Notice.js";
import { Typography } from "../../../../components/Typography.js";
import { isInsideTown } from "../../../../domain/geo.js";
import { useOpenLink } from "../../../hooks/useOpenLink.js";
import { usePlatform } from "../../../hooks/useServices.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { describeLocationSource } from "../../reports/reportAppearance.js";

export function PlaceCard({ report }) {
  const { t } = useLocale();
  const { buildMapsUrl } = usePlatform();
  const openLink = useOpenLink();
  const { lat, lon, reference } = report;

  return (
    <Card title={t("fields.place")}>
      {!isInsideTown(report) && (
        <Notice tone="warning" message={t("handling.outsideTown")} />
      )}
      <StaticMap point={report} />
      <Typography variant="caption" selectable>
        {`${describeLocationSource(report, t)}\n${lat.toFixed(5)}, ${lon.toFixed(5)}`}
      </Typography>
      <Button
        variant="tonal"
        icon={mdiMapOutline}
        label={t("map.openInMaps")}
        onPress={() => openLink(buildMapsUrl({ lat, lon, name: reference }))}
      />
    </Card>
  );
}
