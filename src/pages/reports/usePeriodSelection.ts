import { useState } from 'react';
import { getPayPeriod } from '../../domain/dates/payPeriods';
import type { DateRange } from '../../models/fieldSchemas';
import type { ReportPeriod } from '../../models/ReportRequest';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPayCycleStartDay,
  selectSelectedMonth,
} from '../../redux/selectors/payMonthSelectors';

type PeriodMode = 'month' | 'range';

export interface PeriodSelection {
  mode: PeriodMode;
  setMode: (mode: PeriodMode) => void;
  /** The selected month's pay period, until the user picks a date. */
  range: DateRange;
  setRange: (range: DateRange) => void;
  period: ReportPeriod;
}

export function usePeriodSelection(): PeriodSelection {
  const month = useAppSelector(selectSelectedMonth);
  const payCycleStartDay = useAppSelector(selectPayCycleStartDay);
  const [mode, setMode] = useState<PeriodMode>('month');
  const [pickedRange, setRange] = useState<DateRange | null>(null);
  const range = pickedRange ?? getPayPeriod(month, payCycleStartDay);
  return { mode, setMode, range, setRange, period: mode === 'month' ? { month } : range };
}
