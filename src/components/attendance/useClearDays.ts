import { useTranslation } from 'react-i18next';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import type { IsoDate } from '../../models/fieldSchemas';
import { clearDays, restoreDays } from '../../redux/thunks/attendanceThunks';
import { useAttendanceWrite } from './useAttendanceWrite';

/** Deletes the records of `dates` and offers Undo. Resolves to whether the write succeeded. */
export function useClearDays() {
  const { t } = useTranslation();
  const runWrite = useAttendanceWrite();
  const offerUndo = useOfferUndo();

  return async (dates: IsoDate[]): Promise<boolean> => {
    const result = await runWrite(clearDays(dates));
    if (!result.ok) return false;
    const count = result.value.records.length;
    // The second half of a double tap deletes nothing, and must not replace the first one's Undo.
    if (count > 0) offerUndo(t('attendance.cleared', { count }), restoreDays(result.value));
    return true;
  };
}
