import { createContext, useCallback, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../src/theme/index.js";
import { Stack } from "./Layout.js";

/** Provides `scrollToView(view)`. Of the views passed in one render, the first is shown. */
export const ScrollToViewContext = createContext(null);

/** A scrolling column of readable width. */
export function ScrollColumn({ refreshControl, style, children }) {
  const scrollViewRef = useRef(null);
  const columnRef = useRef(null);
  const hasPendingScroll = useRef(false);

  const scrollToView = useCallback((view) => {
    if (hasPendingScroll.current) return;
    hasPendingScroll.current = true;
    requestAnimationFrame(() => {
      hasPendingScroll.current = false;
    });
    view.measureLayout(columnRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.xl) }),
    );
  }, []);

  return (
    // `tabIndex` lets a keyboard scroll a page that has no control.
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={style}
    >
      <Stack ref={columnRef} collapsable={false} style={styles.column}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: sizes.readableColumn,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
