import mdiAccountGroupOutline from "@iconify-icons/mdi/account-group-outline.js";
import mdiBadgeAccountOutline from "@iconify-icons/mdi/badge-account-outline.js";
import mdiBellOutline from "@iconify-icons/mdi/bell-outline.js";
import mdiBookOpenPageVariantOutline from "@iconify-icons/mdi/book-open-page-variant-outline.js";
import mdiEraser from "@iconify-icons/mdi/eraser.js";
import mdiHuman from "@iconify-icons/mdi/human.js";
import mdiInformationOutline from "@iconify-icons/mdi/information-outline.js";
import mdiScaleBalance from "@iconify-icons/mdi/scale-balance.js";
import mdiShieldLockOutline from "@iconify-icons/mdi/shield-lock-outline.js";
import mdiTownHall from "@iconify-icons/mdi/town-hall.js";
import mdiTranslate from "@iconify-icons/mdi/translate.js";
import mdiWeatherPartlyCloudy from "@iconify-icons/mdi/weather-partly-cloudy.js";
import { MenuGroup, MenuItem } from "../../../components/Menu.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { useLocale } from "../../i18n/useLocale.js";

// `key` is the prefix of an item's `title` and `subtitle` translations.
const MENU_GROUPS = [
  [
    { key: "infoPages", icon: mdiInformationOutline, route: "InfoPages" },
    { key: "townHall", icon: mdiTownHall, route: "TownHall" },
    { key: "team", icon: mdiAccountGroupOutline, route: "Team" },
    { key: "magazine", icon: mdiBookOpenPageVariantOutline, route: "Magazine" },
    { key: "weather", icon: mdiWeatherPartlyCloudy, route: "Weather" },
  ],
  [
    { key: "alerts.settings", icon: mdiBellOutline, route: "AlertSettings" },
    { key: "language", icon: mdiTranslate, route: "Language" },
  ],
  [
    {
      key: "legal.notice",
      icon: mdiScaleBalance,
      tone: "neutral",
      route: "Legal",
      params: { document: "notice" },
    },
    {
      key: "legal.privacy",
      icon: mdiShieldLockOutline,
      tone: "neutral",
      route: "Legal",
      params: { document: "privacy" },
    },
    {
      key: "legal.accessibility",
      icon: mdiHuman,
      tone: "neutral",
      route: "Legal",
      params: { document: "accessibility" },
    },
    { key: "erasure", icon: mdiEraser, tone: "neutral", route: "Erasure" },
  ],
  [{ key: "staff", icon: mdiBadgeAccountOutline, route: "StaffHome" }],
];

export function MoreScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <Page title={t("tabs.more")}>
      <ScrollColumn>
        {MENU_GROUPS.map((items) => (
          <MenuGroup key={items[0].key}>
            {items.map(({ key, route, params, ...itemProps }) => (
              <MenuItem
                key={key}
                {...itemProps}
                title={t(`${key}.title`)}
                subtitle={t(`${key}.subtitle`)}
                onPress={() => navigation.navigate(route, params)}
              />
            ))}
          </MenuGroup>
        ))}
      </ScrollColumn>
    </Page>
  );
}
