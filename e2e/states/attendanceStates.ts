function openCalendar(...buttonKeys) {
  return async (app) => {
    await app.openTab('Calendar');
    for (const key of buttonKeys) await app.pressButton(app.t(key));
  };
}

function openDay(date) {
  return async (app) => {
    await app.openTab('Calendar');
    await app.pressButton(app.formatDate(date, 'weekdayDayMonth'));
  };
}

const markToday = (app) => app.pressControl('radio', app.t('status.present'));
const SELECT_UNMARKED = ['bulkMarking.selectDays', 'bulkMarking.selectUnmarked'];

const demo = { scenario: 'demo' };
const empty = { scenario: 'empty' };
const skipped = { scenario: 'skipped' };
const extreme = { scenario: 'extreme' };
const fixedPay = { scenario: 'fixedPay' };
const payCycle = { scenario: 'payCycle' };

export const attendanceStates = [
  { name: 'home-before-payday', query: { scenario: 'payCycle', today: '2027-01-27' } },
  { name: 'home', query: demo },
  { name: 'home-first-use', query: empty },
  { name: 'home-no-profile', query: skipped },
  { name: 'home-off-day', query: { ...demo, today: '2027-01-24' } },
  { name: 'home-fixed-pay', query: fixedPay },
  { name: 'home-pay-cycle', query: { ...payCycle, today: '2027-01-28' } },
  { name: 'home-extreme', query: extreme },
  { name: 'home-net-floored', query: { ...extreme, today: '2027-01-01' } },
  { name: 'home-write-failed', query: { ...empty, fail: 'write' }, open: markToday },
  { name: 'home-load-failed', query: { ...empty, fail: 'load' }, open: markToday },
  { name: 'calendar', query: demo, open: openCalendar() },
  { name: 'calendar-first-use', query: empty, open: openCalendar() },
  { name: 'calendar-no-profile', query: skipped, open: openCalendar() },
  { name: 'calendar-fixed-pay', query: fixedPay, open: openCalendar() },
  { name: 'calendar-pay-cycle', query: payCycle, open: openCalendar() },
  { name: 'calendar-extreme', query: extreme, open: openCalendar() },
  { name: 'calendar-past-month', query: demo, open: openCalendar('monthPicker.previousMonth') },
  { name: 'calendar-future-month', query: demo, open: openCalendar('monthPicker.nextMonth') },
  {
    name: 'calendar-load-failed',
    query: { ...demo, fail: 'load' },
    open: openCalendar('monthPicker.nextMonth'),
  },
  { name: 'calendar-selection-empty', query: demo, open: openCalendar('bulkMarking.selectDays') },
  { name: 'calendar-selection', query: empty, open: openCalendar(...SELECT_UNMARKED) },
  { name: 'calendar-undo', query: empty, open: openCalendar(...SELECT_UNMARKED, 'status.present') },
  {
    name: 'calendar-selection-future',
    query: demo,
    async open(app) {
      await openCalendar('bulkMarking.selectDays')(app);
      await app.pressControl('checkbox', app.formatDate('2027-01-21', 'weekdayDayMonth'));
      await app.pressControl('checkbox', app.formatDate('2027-01-22', 'weekdayDayMonth'));
    },
  },
  { name: 'day-sheet', query: demo, open: openDay('2027-01-21') },
  { name: 'day-sheet-future', query: demo, open: openDay('2027-01-26') },
  {
    name: 'day-sheet-holiday',
    query: { ...demo, today: '2027-01-27' },
    open: openDay('2027-01-26'),
  },
  { name: 'day-sheet-no-profile', query: skipped, open: openDay('2027-01-20') },
  { name: 'day-sheet-extreme', query: extreme, open: openDay('2027-01-21') },
  {
    name: 'day-sheet-error',
    query: empty,
    async open(app) {
      await openDay('2027-01-20')(app);
      await app.pressButton(app.t('common.save'));
    },
  },
];
