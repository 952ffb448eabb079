import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { AmountField } from '../../../components/fields/AmountField';
import { TextField } from '../../../components/fields/TextField';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useSheetControls } from '../../../components/sheets/sheetContexts';
import type { ExampleInput } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { MAX_PAY_ITEM_NAME_LENGTH, type PayComponent } from '../../../models/PayComponent';
import { PercentField } from '../PercentField';
import { describeAllowanceFlags } from './describeAllowanceFlags';
import { usePayComponentForm } from './usePayComponentForm';

interface PayComponentSheetProps {
  component: PayComponent;
  exampleInput: ExampleInput;
  onDone: (component: PayComponent) => void;
  /** Omitted for a new component. */
  onDelete?: () => void;
}

const CALC_TYPES = ['fixed', 'percentBasic'] as const;

export function PayComponentSheet({
  component,
  exampleInput,
  onDone,
  onDelete,
}: PayComponentSheetProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { closeSheet } = useSheetControls();
  const { kind } = component;
  const isNew = onDelete === undefined;
  const { form, draftComponent } = usePayComponentForm(component, isNew, (editedComponent) => {
    closeSheet();
    onDone(editedComponent);
    return true;
  });

  const isFixed = form.values.calc === 'fixed';
  const isAllowance = kind === 'allowance';
  const examples =
    isAllowance && draftComponent
      ? describeAllowanceFlags(draftComponent, exampleInput, localization)
      : undefined;

  function deleteAndClose() {
    closeSheet();
    onDelete?.();
  }

  function bindSwitch(name: 'active' | 'prorated' | 'includedInPfWage') {
    return {
      title: t(`payComponents.${name}`),
      isOn: form.values[name],
      onChange: (isOn: boolean) => form.setValue(name, isOn),
    };
  }

  return (
    <FormSheet
      title={t(`payComponents.${kind}.${isNew ? 'add' : 'edit'}`)}
      isDirty={form.isDirty}
      footer={
        <ButtonRow
          secondary={
            !isNew && (
              <Button variant="danger" label={t('common.delete')} onPress={deleteAndClose} />
            )
          }
          primary={<Button label={t('common.done')} onPress={form.submit} />}
        />
      }
    >
      <TextField
        {...form.bindTextField('name')}
        label={t('common.name')}
        placeholder={t(`payComponents.${kind}.namePlaceholder`)}
        characterLimit={MAX_PAY_ITEM_NAME_LENGTH}
      />
      <SegmentedControl
        label={t('payComponents.calc')}
        options={CALC_TYPES.map((calc) => ({
          value: calc,
          label: t(`payComponents.calcs.${calc}`),
        }))}
        value={form.values.calc}
        onChange={(calc) => form.setValue('calc', calc)}
      />
      {isFixed ? (
        <AmountField
          {...form.bindTextField('amount')}
          label={t('common.amount')}
          suffix={t('payProfile.perMonth')}
        />
      ) : (
        <PercentField {...form.bindTextField('percent')} label={t('payComponents.percent')} />
      )}
      {(isAllowance || !isNew) && (
        <RowGroup isPlain>
          {isAllowance && isFixed && (
            <SwitchRow {...bindSwitch('prorated')} subtitle={examples?.prorated} />
          )}
          {isAllowance && (
            <SwitchRow {...bindSwitch('includedInPfWage')} subtitle={examples?.includedInPfWage} />
          )}
          {!isNew && <SwitchRow {...bindSwitch('active')} />}
        </RowGroup>
      )}
    </FormSheet>
  );
}
