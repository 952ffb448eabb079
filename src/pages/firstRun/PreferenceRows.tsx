import Coin1 from 'iconsax-react-nativejs/dist/esm/Coin1';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import { CurrencySheet } from '../../components/preferences/CurrencySheet';
import { LanguageSheet } from '../../components/preferences/LanguageSheet';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { findCurrency } from '../../models/currencies';
import { LANGUAGE_NAMES } from '../../models/Language';

export function PreferenceRows() {
  const { t, language, currency: symbol } = useLocalization();
  const openSheet = useOpenSheet();
  const code = findCurrency(symbol)?.code;

  return (
    <RowGroup>
      <ListRow
        icon={Global}
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => openSheet(<LanguageSheet />)}
      />
      <ListRow
        icon={Coin1}
        title={t('settings.currency')}
        subtitle={
          code ? t('welcome.namedCurrency', { symbol, name: t(`currency.names.${code}`) }) : symbol
        }
        onPress={() => openSheet(<CurrencySheet />)}
      />
    </RowGroup>
  );
}
