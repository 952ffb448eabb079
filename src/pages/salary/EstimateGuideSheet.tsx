import { useNavigation } from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import { Button } from '../../components/controls/Button';
import { LinkButton } from '../../components/controls/LinkButton';
import { Notice } from '../../components/feedback/Notice';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { AppText } from '../../components/text/AppText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../models/fieldSchemas';
import { useAppSelector } from '../../redux/hooks';
import { selectSelectedPayMonth } from '../../redux/selectors/payMonthSelectors';
import { describeRules } from './describeRules';
import { DifferenceReasons } from './DifferenceReasons';

export function EstimateGuideSheet() {
  const localization = useLocalization();
  const { t, formatDateRange } = localization;
  const navigation = useNavigation();
  const { closeSheet } = useSheetControls();
  const payMonth = useAppSelector(selectSelectedPayMonth);

  function openEmployerRules(month: IsoMonth) {
    closeSheet();
    navigation.navigate('EmployerRules', { month });
  }

  return (
    <Sheet
      title={t('estimateGuide.title')}
      subtitle={payMonth?.estimate ? formatDateRange(payMonth.period, 'dayMonth') : undefined}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <AppText isSecondary>{t('estimateGuide.summary')}</AppText>
      {payMonth?.estimate && (
        <>
          <AppText role="heading" variant="heading">
            {t('estimateGuide.rulesTitle')}
          </AppText>
          <RowGroup isPlain>
            {describeRules(payMonth.estimate, localization).map(({ sentences, ...content }) => (
              <ListRow
                key={content.title}
                {...content}
                subtitle={sentences.filter(Boolean).join(' ')}
              />
            ))}
          </RowGroup>
        </>
      )}
      <DifferenceReasons />
      {payMonth?.estimate && (
        <LinkButton
          icon={Setting4}
          label={t('estimateGuide.openEmployerRules')}
          onPress={() => openEmployerRules(payMonth.month)}
        />
      )}
      <Notice tone="neutral" icon={InfoCircle} message={t('disclaimers.notAService')} />
    </Sheet>
  );
}
