import RefreshCircle from 'iconsax-react-nativejs/dist/esm/RefreshCircle';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { getDirection, type Language } from '../../models/Language';
import { Notice } from '../feedback/Notice';

/** Announces the restart that follows if `nextLanguage` reads in the other direction. */
export function RestartNotice({ nextLanguage }: { nextLanguage: Language }) {
  const { t, direction } = useLocalization();
  if (getDirection(nextLanguage) === direction) return null;
  return <Notice tone="info" icon={RefreshCircle} message={t('restore.restartNotice')} />;
}
