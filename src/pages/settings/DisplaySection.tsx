import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Coin1 from 'iconsax-react-nativejs/dist/esm/Coin1';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import { Section } from '../../components/layout/Section';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { LanguageSheet } from '../../components/preferences/LanguageSheet';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { LANGUAGE_NAMES } from '../../models/Language';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/selectors/configurationSelectors';
import { selectToday } from '../../redux/selectors/payMonthSelectors';
import { AppearanceSheet } from './AppearanceSheet';
import { DateFormatSheet } from './DateFormatSheet';

export function DisplaySection() {
  const { t, formatDate } = useLocalization();
  const openSheet = useOpenSheet();
  const { language, currency, appearance } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);

  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <ListRow
          icon={Global}
          tone="violet"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => openSheet(<LanguageSheet />)}
        />
        <ListRow
          icon={Coin1}
          tone="violet"
          title={t('settings.currency')}
          value={currency}
          onPress={() => openSheet(<CurrencySheet />)}
        />
        <ListRow
          icon={Calendar}
          tone="violet"
          title={t('settings.dateFormat')}
          value={formatDate(today, 'numeric')}
          onPress={() => openSheet(<DateFormatSheet />)}
        />
        <ListRow
          icon={Moon}
          tone="violet"
          title={t('settings.appearance')}
          value={t(`appearance.${appearance}`)}
          onPress={() => openSheet(<AppearanceSheet />)}
        />
      </RowGroup>
    </Section>
  );
}
