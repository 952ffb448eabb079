import salaryCases from '../../../test/fixtures/salary-cases.json';
import { calculateSalary } from './calculateSalary';
import { projectSalary } from './projectSalary';

test.each(salaryCases)('estimate: $name', ({ input, expected }) => {
  expect(calculateSalary(input)).toMatchObject(expected);
});

test.each(salaryCases)('projection: $name', ({ input, expectedProjectedNet }) => {
  expect(projectSalary(input).net).toBe(expectedProjectedNet);
});
