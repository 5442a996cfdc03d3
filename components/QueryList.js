import { StyleSheet } from "react-native";
import { usePlatform } from "../src/hooks/useServices.js";
import { useLocale } from "../src/i18n/useLocale.js";
import { sizes, spacing } from "../src/theme/index.js";
import { Button } from "./Button.js";
import { Stack } from "./Layout.js";
import { QueryBoundary } from "./QueryBoundary.js";

function ListCell({ children }) {
  return <Stack style={styles.cell}>{children}</Stack>;
}

/**
 * A virtualised list of the `items` derived from `query`. Without items it shows
 * the query's state, or `emptyState`. `onLoadMore` is undefined on the last page.
 */
export function QueryList({
  query,
  items,
  renderItem,
  header,
  emptyState,
  onLoadMore,
  ...listProps
}) {
  const { t } = useLocale();
  const { List } = usePlatform();
  return (
    <List
      keyExtractor={(item) => item.id}
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <ListCell>{renderItem(item, index)}</ListCell>
      )}
      keyboardShouldPersistTaps="handled"

      contentContainerStyle={styles.content}
      onEndReached={onLoadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header && <ListCell>{header}</ListCell>}
      ListEmptyComponent={
        <ListCell>
          <QueryBoundary query={query}>
            {() => !onLoadMore && emptyState}
          </QueryBoundary>
        </ListCell>
      }
      ListFooterComponent={
        onLoadMore && (
          <ListCell>
            <Button
              variant="tonal"
              label={t("common.showMore")}
              isLoading={query.isFetching}
              onPress={onLoadMore}
            />
          </ListCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  cell: {
    width: "100%",
    maxWidth: sizes.readableColumn,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
