import { createStore } from '../src/redux/createStore';
import { loadRecords } from '../src/redux/thunks/loadRecords';
import { createTestServices } from './createTestServices';

/** A loaded store without React. It takes the options of `createTestServices`. */
export async function createTestStore(options) {
  const services = await createTestServices(options);
  const store = createStore(services);
  await store.dispatch(loadRecords());
  return { store, services };
}
