import type { ReminderScheduler } from '../../src/services/ReminderScheduler';
import type { PreviewOptions } from './previewOptions';

/**
 * The navigator subscribes to answers as it mounts, so an error thrown there reaches the error
 * boundary. It is thrown once, so that Try again succeeds.
 */
export function injectRenderFailure(
  scheduler: ReminderScheduler,
  failure: PreviewOptions['fail'],
): ReminderScheduler {
  let subscriptionCount = 0;
  return {
    ...scheduler,
    answerEmitter: {
      ...scheduler.answerEmitter,
      subscribe(listener) {
        subscriptionCount += 1;
        if (failure === 'render' && subscriptionCount === 1) {
          throw new Error('Injected failure: fail=render');
        }
        return scheduler.answerEmitter.subscribe(listener);
      },
    },
  };
}
