import { View } from "react-native";
import { useIsDesk } from "../../../hooks/useIsDesk.js";
import { createThemedStyles, spacing } from "../../../theme/index.js";
import { StaffPage } from "./StaffPage.js";
import { useSelection } from "./useSelection.js";

/** Shows `list` or `detail` on a phone. At a desk it shows both, with `placeholder` until there is a detail. */
export function ListDetailPage({
  title,
  list,
  detailTitle,
  detail,
  placeholder,
}) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { clearSelection } = useSelection();
  const hasList = isDesk || !detail;
  const pageProps = hasList
    ? { title }
    : { title: detailTitle, onBack: clearSelection };

  // One tree for both layouts, so that resizing the window keeps what is typed.
  return (
    <StaffPage {...pageProps} isWide={isDesk}>
      <View style={[styles.panes, isDesk && styles.deskPanes]}>
        {hasList && (
          <View style={isDesk ? styles.deskList : styles.pane}>{list}</View>
        )}
        {(isDesk || detail) && (
          <View style={isDesk ? styles.deskDetail : styles.pane}>
            {detail || placeholder}
          </View>
        )}
      </View>
    </StaffPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  deskPanes: { borderTopWidth: 1, borderTopColor: colors.border },
  deskList: {
    width: "42%",
    minWidth: 330,
    maxWidth: 440,
    paddingTop: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  deskDetail: { flex: 1, paddingTop: spacing.md },
}));
