import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import * as z from 'zod';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Notice } from '../../../components/feedback/Notice';
import { MonthPickerSheet } from '../../../components/months/MonthPickerSheet';
import { RadioRow } from '../../../components/rows/RadioRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { CancelButton } from '../../../components/sheets/CancelButton';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../../../components/sheets/sheetContexts';
import { shiftMonth } from '../../../domain/dates/isoMonths';
import { getStartMonth } from '../../../domain/revisions/getRevisionSpan';
import type { RevisionEdit } from '../../../domain/revisions/reviseFromMonth';
import { suggestStartMonth } from '../../../domain/revisions/suggestStartMonth';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { monthSchema, type IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectCurrentMonth, selectPayContext } from '../../../redux/selectors/payMonthSelectors';
import { describeAffectedMonths } from '../describeRevision';
import type { EditTarget } from './useEditTarget';

interface StartMonthSheetProps {
  target: EditTarget;
  edit: RevisionEdit;
  /** Receives null for a correction. Returns whether the edit was saved. */
  onSave: (startMonth: IsoMonth | null) => Promise<boolean>;
}

const startMonthSchema = z.object({ startMonth: monthSchema.nullable() });

export function StartMonthSheet({ target, edit, onSave }: StartMonthSheetProps) {
  const localization = useLocalization();
  const { t, formatMonth, formatMonthTitle } = localization;
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const payContext = useAppSelector(selectPayContext);
  const initialMonth = suggestStartMonth(edit, target.month, payContext);

  const initialValues: z.infer<typeof startMonthSchema> = { startMonth: initialMonth };
  const form = useSchemaForm({
    initialValues,
    schema: startMonthSchema,
    async onSubmit(values) {
      const isSaved = await onSave(values.startMonth);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });

  const { startMonth } = form.values;
  const setStartMonth = (month: IsoMonth | null) => form.setValue('startMonth', month);
  const suggestedMonths = [
    ...new Set([initialMonth, target.month, shiftMonth(target.month, 1)]),
  ].sort();
  const isAnotherMonth = startMonth !== null && !suggestedMonths.includes(startMonth);
  const laterMonth = payContext.revisions
    .map(getStartMonth)
    .find((month) => startMonth !== null && month > startMonth && month > target.firstMonth);

  function pickAnotherMonth() {
    openSheet(
      <MonthPickerSheet
        month={startMonth ?? target.month}
        currentMonth={currentMonth}
        onChange={setStartMonth}
      />,
    );
  }

  return (
    <Sheet
      title={t('startMonth.title')}
      footer={
        <ButtonRow
          secondary={<CancelButton />}
          primary={
            <Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />
          }
        />
      }
    >
      <RowGroup isPlain>
        {suggestedMonths.map((month) => (
          <RadioRow
            key={month}
            title={t('startMonth.from', { month: formatMonth(month) })}
            subtitle={t('startMonth.earlierUnchanged')}
            isSelected={month === startMonth}
            onSelect={() => setStartMonth(month)}
          />
        ))}
        <RadioRow
          title={t('startMonth.anotherMonth')}
          subtitle={isAnotherMonth ? formatMonthTitle(startMonth) : t('monthPicker.title')}
          isSelected={isAnotherMonth}
          onSelect={pickAnotherMonth}
        />
        <RadioRow
          title={t('startMonth.correction')}
          subtitle={describeAffectedMonths(target, localization)}
          isSelected={startMonth === null}
          onSelect={() => setStartMonth(null)}
        />
      </RowGroup>
      {startMonth !== null && startMonth < currentMonth && (
        <Notice
          tone="warning"
          icon={Warning2}
          message={t('startMonth.pastMonths', { month: formatMonth(startMonth) })}
        />
      )}
      {laterMonth !== undefined && (
        <Notice
          tone="info"
          icon={InfoCircle}
          message={t('startMonth.laterChange', { month: formatMonth(laterMonth) })}
        />
      )}
    </Sheet>
  );
}
