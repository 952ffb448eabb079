import type { AnswerEmitter, AnswerResult } from '../../services/ReminderScheduler';

export function createAnswerEmitter(): AnswerEmitter {
  const listeners = new Set<(result: AnswerResult) => void>();
  // An answer that launches the app on iOS is written before any screen has mounted.
  let undeliveredResult: AnswerResult | null = null;

  return {
    emit(result) {
      if (listeners.size === 0) undeliveredResult = result;
      for (const listener of listeners) listener(result);
    },
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredResult) listener(undeliveredResult);
      undeliveredResult = null;
      return () => listeners.delete(listener);
    },
  };
}
