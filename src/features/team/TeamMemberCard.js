import mdiAccountOutline from "@iconify-icons/mdi/account-outline.js";
import mdiEmailOutline from "@iconify-icons/mdi/email-outline.js";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/IconButton.js";
import { IconTile } from "../../../components/IconTile.js";
import { TownImage } from "../../../components/media/TownImage.js";
import { ListItemCard } from "../../../components/Menu.js";
import { Typography } from "../../../components/Typography.js";
import { buildMailUrl } from "../../../domain/contact.js";
import { town } from "../../../domain/town.js";
import { useOpenLink } from "../../hooks/useOpenLink.js";
import { useLocale } from "../../i18n/useLocale.js";
import { radii } from "../../theme/index.js";

const PORTRAIT_SIZE = 68;

export function TeamMemberCard({
  item: { displayName: name, role, delegation, photoUrl, imageAlt },
}) {
  const { t } = useLocale();
  const openLink = useOpenLink();
  // The town hall reads the message, so its subject is French in both interface languages.
  const mailUrl = buildMailUrl(town.townHall.email, {
    subject: t("team.mailSubject", { name, lng: "fr" }),
  });

  return (
    <ListItemCard
      title={name}
      leading={
        photoUrl ? (
          <TownImage
            imageUrl={photoUrl}
            alt={imageAlt}
            style={styles.portrait}
          />
        ) : (
          <IconTile isRound icon={mdiAccountOutline} size={PORTRAIT_SIZE} />
        )
      }
      trailing={
        <IconButton
          isOutlined
          icon={mdiEmailOutline}
          color="accent"
          label={t("team.contact", { name })}
          onPress={() => openLink(mailUrl)}
        />
      }
    >
      <Typography variant="label" color="accent">
        {t(`team.roles.${role}`)}
      </Typography>
      {delegation ? (
        <Typography variant="caption">{delegation}</Typography>
      ) : null}
    </ListItemCard>
  );
}

const styles = StyleSheet.create({
  portrait: {
    width: PORTRAIT_SIZE,
    height: PORTRAIT_SIZE,
    borderRadius: radii.round,
  },
});
