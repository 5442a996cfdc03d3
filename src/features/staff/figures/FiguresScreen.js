import mdiTimerOutline from "@iconify-icons/mdi/timer-outline.js";
import { Card, HeroCard } from "../../../../components/Card.js";
import { Fact } from "../../../../components/Fact.js";
import { QueryBoundary } from "../../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { Typography } from "../../../../components/Typography.js";
import { useRefresh } from "../../../../components/useRefresh.js";
import {
  DAY_MS,
  getMonthStart,
  getTownDay,
} from "../../../../domain/townTime.js";
import { useNow } from "../../../hooks/useNow.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useGetFiguresQuery } from "../../../redux/handlerApi.js";
import { CountTiles } from "../shell/CountTiles.js";
import { StaffPage } from "../shell/StaffPage.js";
import { CategoryChart } from "./CategoryChart.js";
import { MonthlyChart } from "./MonthlyChart.js";

function describeAverage(durationMs, { t, language, formatElapsed }) {
  if (durationMs === null) return t("figures.noneResolved");
  if (durationMs < DAY_MS) return formatElapsed(durationMs);
  const count = Math.round((10 * durationMs) / DAY_MS) / 10;
  return t("figures.days", { count, days: count.toLocaleString(language) });
}

function Figures({ byStatus, byCategory, byMonth, averageResolutionMs }) {
  const locale = useLocale();
  const { t, formatDay } = locale;
  const period = (
    <Typography variant="caption">
      {t("figures.since", { month: formatDay(byMonth[0].key, "monthYear") })}
    </Typography>
  );

  return (
    <>
      <HeroCard>
        <Typography variant="heading" color="onHero" level={2}>
          {t("figures.byStatus")}
        </Typography>
        <CountTiles
          tiles={byStatus.map(({ key, count }) => ({
            label: t(`reportLabels.statuses.${key}`),
            count,
          }))}
        />
      </HeroCard>
      <Card>
        <Fact
          icon={mdiTimerOutline}
          label={t("figures.averageResolution")}
          value={describeAverage(averageResolutionMs, locale)}
        />
      </Card>
      <Card title={t("figures.byMonth")}>
        {period}
        <MonthlyChart counts={byMonth} />
      </Card>
      <Card title={t("figures.byCategory")}>
        {period}
        <CategoryChart counts={byCategory} />
      </Card>
    </>
  );
}

export function FiguresScreen() {
  const { t } = useLocale();
  const query = useGetFiguresQuery(getMonthStart(getTownDay(useNow())));
  const { refreshButton, refreshControl } = useRefresh(query.refetch);
  return (
    <StaffPage title={t("figures.title")} actions={refreshButton}>
      <ScrollColumn refreshControl={refreshControl}>
        <QueryBoundary query={query}>
          {(figures) => <Figures {...figures} />}
        </QueryBoundary>
      </ScrollColumn>
    </StaffPage>
  );
}
