import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { useOptionSheet } from '../../components/sheets/useOptionSheet';
import { LANGUAGES } from '../../lib/language';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, THEME_PREFERENCES } from '../../store/settings';

/** Each language is named in itself, so that a user can find theirs in either interface. */
const LANGUAGE_NAMES = { vi: 'Tiếng Việt', ja: '日本語' };

export function PreferenceRows() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const chooseOption = useOptionSheet();

  async function chooseLanguage() {
    const language = await chooseOption({
      title: t('me.language'),
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      selectedValue: settings.language,
    });
    if (language) dispatch(changeSettings({ language }));
  }

  async function chooseTheme() {
    const theme = await chooseOption({
      title: t('me.theme'),
      options: THEME_PREFERENCES.map((value) => ({ value, label: t(`me.themes.${value}`) })),
      selectedValue: settings.theme,
    });
    if (theme) dispatch(changeSettings({ theme }));
  }

  return (
    <>
      <MenuRow
        icon={Languages}
        title={t('me.language')}
        value={LANGUAGE_NAMES[settings.language]}
        onPress={chooseLanguage}
      />
      <MenuRow
        icon={SunMoon}
        title={t('me.theme')}
        value={t(`me.themes.${settings.theme}`)}
        onPress={chooseTheme}
      />
    </>
  );
}
