import type { ExampleInput } from '../../../domain/revisions/payExamples';
import type { PayTerms } from '../../../domain/revisions/PayTerms';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectPayCycleStartDay } from '../../../redux/selectors/payMonthSelectors';

export function useExampleInput(month: IsoMonth, terms: PayTerms): ExampleInput {
  return { ...terms, month, payCycleStartDay: useAppSelector(selectPayCycleStartDay) };
}
