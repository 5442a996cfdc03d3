import { Page } from "../../../../components/Page.js";
import { useIsDesk } from "../../../hooks/useIsDesk.js";

/** A Page whose back button gives way to the side navigation at a desk. */
export function StaffPage(pageProps) {
  const isDesk = useIsDesk();
  return <Page {...pageProps} hasBackButton={!isDesk} />;
}
