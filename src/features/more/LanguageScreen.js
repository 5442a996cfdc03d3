import mdiRadioboxBlank from "@iconify-icons/mdi/radiobox-blank.js";
import mdiRadioboxMarked from "@iconify-icons/mdi/radiobox-marked.js";
import { useDispatch } from "react-redux";
import { Icon } from "../../../components/Icon.js";
import { MenuGroup, MenuItem } from "../../../components/Menu.js";
import { Page } from "../../../components/Page.js";
import { ScrollColumn } from "../../../components/ScrollColumn.js";
import { Typography } from "../../../components/Typography.js";
import { LANGUAGES } from "../../i18n/i18n.js";
import { useLocale } from "../../i18n/useLocale.js";
import { languageChosen } from "../../redux/preferencesSlice.js";

export function LanguageScreen() {
  const { t, language: currentLanguage } = useLocale();
  const dispatch = useDispatch();

  return (
    <Page title={t("language.title")}>
      <ScrollColumn>
        <MenuGroup role="radiogroup" aria-label={t("language.title")}>
          {LANGUAGES.map((language) => (
            <MenuItem
              key={language}
              role="radio"
              aria-checked={language === currentLanguage}
              title={t("language.name", { lng: language })}
              trailing={
                <Icon
                  icon={
                    language === currentLanguage
                      ? mdiRadioboxMarked
                      : mdiRadioboxBlank
                  }
                  size={28}
                  color="primary"
                />
              }
              onPress={() => dispatch(languageChosen(language))}
            />
          ))}
        </MenuGroup>
        <Typography variant="caption">{t("language.hint")}</Typography>
      </ScrollColumn>
    </Page>
  );
}
