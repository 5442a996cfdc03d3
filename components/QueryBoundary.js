import mdiAlertCircleOutline from "@iconify-icons/mdi/alert-circle-outline.js";
import mdiCloudOffOutline from "@iconify-icons/mdi/cloud-off-outline.js";
import mdiLockOutline from "@iconify-icons/mdi/lock-outline.js";
import mdiMapMarkerQuestionOutline from "@iconify-icons/mdi/map-marker-question-outline.js";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { useAnnouncement } from "../src/hooks/useAnnouncement.js";
import { useLocale } from "../src/i18n/useLocale.js";
import { selectIsOffline } from "../src/redux/connectivitySlice.js";
import { Button } from "./Button.js";
import { EmptyCard } from "./EmptyCard.js";
import { Spinner } from "./Spinner.js";

const FAILURES = {
  offline: { icon: mdiCloudOffOutline, key: "offline" },
  unreachable: { icon: mdiCloudOffOutline, key: "offline" },
  denied: { icon: mdiLockOutline, key: "denied" },
  failed: { icon: mdiAlertCircleOutline, key: "failed" },
};

export function FailureCard({ code, onRetry }) {
  const { t } = useLocale();
  const { icon, key } = FAILURES[code] ?? FAILURES.failed;
  const title = t(`states.${key}.title`);
  useAnnouncement(title);
  return (
    <EmptyCard
      role="alert"
      icon={icon}
      title={title}
      message={t(`states.${key}.message`)}
    >
      {onRetry && (
        <Button variant="tonal" label={t("common.retry")} onPress={onRetry} />
      )}
    </EmptyCard>
  );
}

export function MissingCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyCard
      icon={mdiMapMarkerQuestionOutline}
      title={t("states.missing.title")}
      message={t("states.missing.message")}
    >
      <Button
        variant="tonal"
        label={t("states.missing.action")}
        onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
      />
    </EmptyCard>
  );
}

/**
 * Shows the loading, offline, failed or missing state of an RTK Query result,
 * or else `children(data)`. Data wins over an error, so a stored copy stays visible.
 */
export function QueryBoundary({
  query: { currentData, error, isFetching, refetch },
  children,
}) {
  const isOffline = useSelector(selectIsOffline);
  if (currentData === null) return <MissingCard />;
  if (currentData !== undefined) return children(currentData);
  if (isOffline) return <FailureCard code="offline" onRetry={refetch} />;
  if (error && !isFetching)
    return <FailureCard code={error.code} onRetry={refetch} />;
  return <Spinner />;
}
