import { MIGRATIONS } from '../../src/infrastructure/sqlite/migrations';
import { NewerDatabaseError } from '../../src/services/NewerDatabaseError';
import type { Repository } from '../../src/services/Repository';
import type { PreviewOptions } from './previewOptions';

const SLOW_LOAD_DURATION_MS = 5000;

export function injectRepositoryFailure(
  repository: Repository,
  failure: PreviewOptions['fail'],
): Repository {
  let readCount = 0;
  return {
    ...repository,
    async read(operation) {
      readCount += 1;
      // `open` and `load` fail once, so that Retry succeeds.
      if (failure === 'open' && readCount === 1) throw new Error('Injected failure: fail=open');
      if (failure === 'load' && readCount === 2) throw new Error('Injected failure: fail=load');
      if (failure === 'newerDatabase')
        throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
      if (failure === 'slowLoad' && readCount > 1) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_DURATION_MS));
      }
      return repository.read(operation);
    },
    async write(operation) {
      if (failure === 'write') throw new Error('Injected failure: fail=write');
      return repository.write(operation);
    },
  };
}
