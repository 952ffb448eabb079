import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/showToast';
import { Section } from '../../../components/layout/Section';
import { AddRow } from '../../../components/rows/AddRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { createPayComponent, upsertComponents } from '../../../domain/revisions/payComponents';
import type { PayComponent, PayItemKind } from '../../../models/PayComponent';
import { useAppSelector } from '../../../redux/hooks';
import { selectRevisions } from '../../../redux/selectors/configurationSelectors';
import type { SalarySettingsFieldsProps } from '../useSalarySettingsForm';
import { PayComponentRow } from './PayComponentRow';
import { PayComponentSheet } from './PayComponentSheet';

interface PayComponentSectionProps extends SalarySettingsFieldsProps {
  kind: PayItemKind;
}

/** The allowances or the deductions. Edits change the form, which stores them on Save. */
export function PayComponentSection({ kind, form, exampleInput }: PayComponentSectionProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const revisions = useAppSelector(selectRevisions);
  const components = form.values.components.filter((component) => component.kind === kind);

  function saveComponent(component: PayComponent) {
    form.setValue('components', (current) => upsertComponents(current, [component]));
  }

  function deleteComponent(component: PayComponent) {
    form.setValue('components', (current) => current.filter(({ id }) => id !== component.id));
    showToast({
      type: 'info',
      message: t('payComponents.removed', { name: component.name }),
      action: { label: t('common.undo'), onPress: () => saveComponent(component) },
    });
  }

  function openComponentSheet(component: PayComponent, onDelete?: () => void) {
    openSheet(
      <PayComponentSheet
        component={component}
        exampleInput={exampleInput}
        onDone={saveComponent}
        onDelete={onDelete}
      />,
    );
  }

  return (
    <Section
      title={t(`pay.${kind}s`)}
      footnote={components.length === 0 ? t(`payComponents.${kind}.empty`) : undefined}
    >
      <RowGroup>
        {components.map((component) => (
          <PayComponentRow
            key={component.id}
            component={component}
            onPress={() => openComponentSheet(component, () => deleteComponent(component))}
          />
        ))}
        <AddRow
          label={t(`payComponents.${kind}.add`)}
          onPress={() => openComponentSheet(createPayComponent(kind, [...revisions, exampleInput]))}
        />
      </RowGroup>
    </Section>
  );
}
