import { Page } from "../../../../components/Page.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { NotFoundScreen } from "../../more/NotFoundScreen.js";
import { IMPORT_KINDS } from "./importKinds.js";
import { ImportOutcome } from "./ImportOutcome.js";
import { ImportPreview } from "./ImportPreview.js";
import { useImport } from "./useImport.js";

function ImportSteps({ contentType }) {
  const importer = useImport(contentType);
  if (!importer.outcome)
    return <ImportPreview contentType={contentType} importer={importer} />;
  return (
    <ImportOutcome
      contentType={contentType}
      batchId={importer.batchId}
      outcome={importer.outcome}
    />
  );
}

export function ImportScreen({ route }) {
  const { t } = useLocale();
  const { contentType } = route.params;
  if (!Object.keys(IMPORT_KINDS).includes(contentType))
    return <NotFoundScreen />;
  return (
    <Page title={t(`importing.${contentType}.title`)}>
      <ImportSteps key={contentType} contentType={contentType} />
    </Page>
  );
}
