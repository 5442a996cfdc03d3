import mdiEmailOutline from "@iconify-icons/mdi/email-outline.js";
import { ListItemCard } from "../../../../components/Menu.js";
import { buildMailUrl } from "../../../../domain/contact.js";
import { useOpenLink } from "../../../hooks/useOpenLink.js";
import { useLocale } from "../../../i18n/useLocale.js";

/** Opens an e-mail to the resident, filled with the report's status and latest reply. */
export function ResidentMailItem({
  report: { contactEmail, reference, status, history = [] },
}) {
  const { t } = useLocale();
  const openLink = useOpenLink();

  function openMail() {
    const paragraphs = [
      t("handling.mail.opening", {
        reference,
        status: t(`reportLabels.statuses.${status}`),
      }),
      history.findLast((line) => line.publicReply)?.publicReply,
      t("handling.mail.closing"),
    ];
    openLink(
      buildMailUrl(contactEmail, {
        subject: t("handling.mail.subject", { reference }),
        body: paragraphs.filter(Boolean).join("\n\n"),
      }),
    );
  }

  if (!contactEmail) return null;
  return (
    <ListItemCard
      icon={mdiEmailOutline}
      title={t("handling.mail.action")}
      subtitle={contactEmail}
      onPress={openMail}
    />
  );
}
