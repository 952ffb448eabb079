import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { showToast } from '../../../components/feedback/showToast';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSheetControls } from '../../../components/sheets/sheetContexts';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { appSettingsSchema, MAX_PAY_CYCLE_START_DAY } from '../../../models/AppSettings';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectPayCycleStartDay } from '../../../redux/selectors/payMonthSelectors';
import { updateSettings } from '../../../redux/thunks/settingsThunks';
import { describePayCycle } from './describePayCycle';

const START_DAYS = Array.from({ length: MAX_PAY_CYCLE_START_DAY }, (_, index) => index + 1);

/** The pay cycle belongs to no revision, so this sheet stores it by itself. */
export function PayCycleSheet({ exampleMonth }: { exampleMonth: IsoMonth }) {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();

  const form = useSchemaForm({
    initialValues: { payCycleStartDay: useAppSelector(selectPayCycleStartDay) },
    schema: appSettingsSchema.pick({ payCycleStartDay: true }),
    async onSubmit(changes) {
      const { ok } = await runWrite(updateSettings(changes));
      if (ok) {
        closeSheet();
        showToast({ type: 'success', message: t('payCycle.changed') });
      }
      return ok;
    },
  });
  const startDay = form.values.payCycleStartDay;

  return (
    <Sheet
      title={t('payCycle.title')}
      subtitle={t('payCycle.question')}
      footer={
        <Button
          label={t('payCycle.confirm')}
          isDisabled={!form.isDirty}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Notice tone="warning" icon={Warning2} message={t('payCycle.warning')} />
      <View role="radiogroup" aria-label={t('payCycle.question')} style={styles.grid}>
        {START_DAYS.map((day) => (
          <View key={day} style={styles.cell}>
            <Chip
              role="radio"
              text={formatNumber(day)}
              label={t('payCycle.startsOnDay', { day })}
              isSelected={day === startDay}
              onPress={() => form.setValue('payCycleStartDay', day)}
            />
          </View>
        ))}
      </View>
      <Notice
        tone="success"
        icon={Calendar}
        message={describePayCycle(exampleMonth, startDay, localization)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '14.28%', flexDirection: 'row', padding: 2 },
});
