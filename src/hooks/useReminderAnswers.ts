import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../components/feedback/showToast';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch } from '../redux/hooks';
import { refreshToday } from '../redux/thunks/viewThunks';
import type { AnswerResult } from '../services/ReminderScheduler';
import { useServices } from './useServices';

/** Updates the open screens after a reminder is answered, and says which day was marked. */
export function useReminderAnswers(): void {
  const { t, formatDate } = useLocalization();
  const { answerEmitter } = useServices().reminderScheduler;
  const dispatch = useAppDispatch();

  const showResult = useEffectEvent(({ answer, isSaved }: AnswerResult) => {
    const date = formatDate(answer.date, 'dayMonth');
    if (!isSaved) {
      showToast({ type: 'error', message: t('reminderNotification.failed', { date }) });
      return;
    }
    void dispatch(refreshToday());
    const status = t(`status.${answer.status}`);
    showToast({ type: 'success', message: t('reminderNotification.saved', { date, status }) });
  });

  useEffect(() => answerEmitter.subscribe((result) => showResult(result)), [answerEmitter]);
}
