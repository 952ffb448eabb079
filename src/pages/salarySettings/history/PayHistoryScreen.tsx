import { Screen } from '../../../components/layout/Screen';
import { PAYROLL_MODE_ICONS } from '../../../components/payProfile/PayrollModeSection';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { Footnote } from '../../../components/text/Footnote';
import { findRevisionInForce } from '../../../domain/salary/findRevisionInForce';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { useAppSelector } from '../../../redux/hooks';
import { selectRevisions } from '../../../redux/selectors/configurationSelectors';
import { selectCurrentMonth } from '../../../redux/selectors/payMonthSelectors';
import { selectRevisionSpans } from '../../../redux/selectors/revisionSelectors';
import { describeRate, describeSpan } from '../describeRevision';
import { NoProfileState } from '../NoProfileState';
import { RevisionSheet } from './RevisionSheet';

export function PayHistoryScreen() {
  const localization = useLocalization();
  const { t } = localization;
  const openSheet = useOpenSheet();
  const spans = useAppSelector(selectRevisionSpans);
  const currentRevision = useAppSelector((state) =>
    findRevisionInForce(selectRevisions(state), selectCurrentMonth(state)),
  );

  if (spans.length === 0) {
    return (
      <Screen title={t('payHistory.title')}>
        <NoProfileState message={t('payHistory.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('payHistory.title')}>
      <RowGroup>
        {spans.map((span) => (
          <ListRow
            key={span.firstMonth}
            icon={PAYROLL_MODE_ICONS[span.revision.profile.mode]}
            tone={span.revision === currentRevision ? 'accent' : 'neutral'}
            title={describeRate(span.revision, localization)}
            subtitle={describeSpan(span, localization)}
            value={span.revision === currentRevision ? t('payHistory.current') : undefined}
            onPress={() => openSheet(<RevisionSheet span={span} />)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('payHistory.footnote')}</Footnote>
    </Screen>
  );
}
