import {
  mdiAccountGroupOutline,
  mdiBadgeAccountOutline,
  mdiBellOutline,
  mdiBookOpenPageVariantOutline,
  mdiEraser,
  mdiHuman,
  mdiInformationOutline,
  mdiScaleBalance,
  mdiShieldLockOutline,
  mdiTownHall,
  mdiTranslate,
  mdiWeatherPartlyCloudy,
} from "@mdi/js";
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
