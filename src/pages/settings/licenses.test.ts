import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

test('lists every dependency of the app', () => {
  expect(licenses.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
