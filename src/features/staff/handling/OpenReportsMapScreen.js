import mdiMapMarker from "@iconify-icons/mdi/map-marker.js";
import { StyleSheet } from "react-native";
import { Icon } from "../../../../components/Icon.js";
import { Inline } from "../../../../components/Layout.js";
import { tileSet } from "../../../../components/maps/tileSet.js";
import { TownMap } from "../../../../components/maps/TownMap.js";
import { QueryBoundary } from "../../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { Typography } from "../../../../components/Typography.js";
import { town } from "../../../../domain/town.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useGetOpenReportsQuery } from "../../../redux/handlerApi.js";
import { spacing } from "../../../theme/index.js";
import { StaffPage } from "../shell/StaffPage.js";

const MAX_MARKER_COUNT = 300;
const STATUS_COLORS = { received: "mapPin", in_progress: "mapPinSecondary" };

function Legend({ items, hasMore }) {
  const { t } = useLocale();
  return (
    <Inline wrap gap="md">
      <Typography variant="label">
        {t(hasMore ? "handling.map.truncated" : "handling.map.count", {
          count: items.length,
        })}
      </Typography>
      {Object.entries(STATUS_COLORS).map(([status, color]) => (
        <Inline key={status} gap="none">
          <Icon icon={mdiMapMarker} color={color} />
          <Typography variant="caption">
            {t(`reportLabels.statuses.${status}`)}
          </Typography>
        </Inline>
      ))}
    </Inline>
  );
}

export function OpenReportsMapScreen({ navigation }) {
  const { t } = useLocale();
  const query = useGetOpenReportsQuery({ maxCount: MAX_MARKER_COUNT });

  const markers = (query.data?.items ?? []).map(
    ({ id, lat, lon, reference, category, status }) => ({
      id,
      lat,
      lon,
      color: STATUS_COLORS[status],
      label: [
        reference,
        t(`reportLabels.categories.${category}`),
        t(`reportLabels.statuses.${status}`),
      ].join(", "),
      onPress: () => navigation.push("StaffReports", { id }),
    }),
  );

  return (
    <StaffPage isWide title={t("handling.map.title")}>
      <TownMap
        center={town.centre}
        initialZoom={tileSet.minZoom + 1}
        markers={markers}
      />
      <ScrollColumn style={styles.legend}>
        <QueryBoundary query={query}>
          {(data) => <Legend {...data} />}
        </QueryBoundary>
      </ScrollColumn>
    </StaffPage>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0, marginTop: spacing.md },
});
