import { useFormikContext } from "formik";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../src/hooks/useAnnouncement.js";
import { useLocale } from "../../src/i18n/useLocale.js";
import { createThemedStyles, spacing } from "../../src/theme/index.js";
import { Inline, Stack } from "../Layout.js";
import { ScrollToViewContext } from "../ScrollColumn.js";
import { Typography } from "../Typography.js";

/** The label, hint and error around a field's control. A failed submit scrolls to the first error. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  counter,
  error,
  style,
  children,
}) {
  const { t, describeError } = useLocale();
  const styles = useStyles();
  const { submitCount, isSubmitting } = useFormikContext();
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef(null);
  const errorMessage = error && describeError(error);
  useAnnouncement(!isSubmitting && errorMessage, submitCount);

  const revealError = useEffectEvent(
    () => error && scrollToView?.(frameRef.current),
  );
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) revealError();
  }, [submitCount, isSubmitting]);

  return (
    <Stack ref={frameRef} collapsable={false} gap="sm" style={style}>
      <Inline wrap style={styles.header}>
        <Typography variant="strong">
          {label}
          {isOptional && (
            <Typography variant="caption"> {t("form.optional")}</Typography>
          )}
        </Typography>
        {counter}
      </Inline>
      {children}
      {errorMessage && (
        <View role="alert" style={styles.error}>
          <Typography variant="label" color="danger">
            {errorMessage}
          </Typography>
        </View>
      )}
      {hint ? <Typography variant="caption">{hint}</Typography> : null}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { justifyContent: "space-between", rowGap: 0 },
  error: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.danger,
    backgroundColor: colors.invalidField,
  },
}));
