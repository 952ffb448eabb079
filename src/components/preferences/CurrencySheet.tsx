import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CURRENCIES, findCurrency } from '../../models/currencies';
import { updateSettings } from '../../redux/thunks/settingsThunks';
import { RadioRow } from '../rows/RadioRow';
import { OptionSheet } from '../sheets/OptionSheet';
import { useOpenSheet, useSheetControls } from '../sheets/sheetContexts';
import { CustomCurrencySheet } from './CustomCurrencySheet';

export function CurrencySheet() {
  const { t, currency } = useLocalization();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const customSymbol = findCurrency(currency) ? '' : currency;

  function openCustomCurrency() {
    closeSheet();
    openSheet(<CustomCurrencySheet initialSymbol={customSymbol} />);
  }

  return (
    <OptionSheet
      title={t('settings.currency')}
      subtitle={t('currency.hint')}
      options={CURRENCIES.map(({ code, symbol }) => ({
        key: symbol,
        title: t(`currency.names.${code}`),
        figure: symbol,
      }))}
      selectedKey={currency}
      onSelect={(symbol) => void runWrite(updateSettings({ currency: symbol }))}
    >
      <RadioRow
        title={t('currency.custom')}
        figure={customSymbol}
        isSelected={customSymbol !== ''}
        onSelect={openCustomCurrency}
      />
    </OptionSheet>
  );
}
