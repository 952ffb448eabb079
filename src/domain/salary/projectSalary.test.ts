import { buildAttendanceDay, buildSalaryInput, buildSalaryProfile } from '../../../test/builders';
import { projectSalary } from './projectSalary';

test('takes today and later working days as present, but no earlier day', () => {
  expect(projectSalary(buildSalaryInput({ today: '2026-09-28' })).net).toBe(3_000_00);
});

test('keeps unpaid leave that is planned', () => {
  const attendance = [
    buildAttendanceDay({ date: '2026-09-30', status: 'leave', leaveType: 'unpaid' }),
  ];

  expect(projectSalary(buildSalaryInput({ today: '2026-09-01', attendance })).net).toBe(25_000_00);
});

test('assumes no work before joinDate', () => {
  const profile = buildSalaryProfile({ joinDate: '2026-09-29' });

  expect(projectSalary(buildSalaryInput({ today: '2026-09-01', profile })).net).toBe(2_000_00);
});
