import { Page } from "../../../components/Page.js";
import { MissingCard } from "../../../components/QueryBoundary.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { town } from "../../../domain/town.js";

export function NotFoundScreen() {
  return (
    <Page title={town.name}>
      <ScrollColumn>
        <MissingCard />
      </ScrollColumn>
    </Page>
  );
}
