import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { getDirection, LANGUAGE_NAMES, LANGUAGES, type Language } from '../../models/Language';
import { updateSettings } from '../../redux/thunks/settingsThunks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { OptionSheet } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/sheetContexts';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  key: language,
  title: LANGUAGE_NAMES[language],
}));

export function LanguageSheet() {
  const { t, language: currentLanguage, direction } = useLocalization();
  const openSheet = useOpenSheet();
  const runWrite = useWrite();

  function selectLanguage(language: Language) {
    const saveLanguage = () => void runWrite(updateSettings({ language }));
    if (getDirection(language) === direction) {
      saveLanguage();
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t('languageRestart.title', { language: LANGUAGE_NAMES[language] })}
        message={t('languageRestart.message')}
        confirmLabel={t('languageRestart.confirm')}
        onConfirm={saveLanguage}
      />,
    );
  }

  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      selectedKey={currentLanguage}
      onSelect={selectLanguage}
    />
  );
}
