import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useWrite } from '../../hooks/useWrite';
import { APPEARANCES } from '../../models/AppSettings';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/selectors/configurationSelectors';
import { updateSettings } from '../../redux/thunks/settingsThunks';

const APPEARANCE_ICONS = { system: Mobile, light: Sun1, dark: Moon };

export function AppearanceSheet() {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const settings = useAppSelector(selectSettings);

  return (
    <OptionSheet
      title={t('settings.appearance')}
      options={APPEARANCES.map((key) => ({
        key,
        icon: APPEARANCE_ICONS[key],
        title: t(`appearance.${key}`),
      }))}
      selectedKey={settings.appearance}
      onSelect={(appearance) => void runWrite(updateSettings({ appearance }))}
    />
  );
}
