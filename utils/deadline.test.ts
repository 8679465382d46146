import { getDeadline } from './deadline';

const DUE_AT = '2027-01-13T12:00:00Z';

test.each([
  ['2027-01-12T23:59:59Z', { urgency: 'normal', distanceSec: 43_201 }],
  ['2027-01-13T00:00:00Z', { urgency: 'dueSoon', distanceSec: 43_200 }],
  ['2027-01-13T12:00:00Z', { urgency: 'overdue', distanceSec: 0 }],
  ['2027-01-13T14:00:00Z', { urgency: 'overdue', distanceSec: 7200 }],
])('at %s the deadline is %j', (now, expected) => {
  expect(getDeadline(DUE_AT, Date.parse(now))).toEqual(expected);
});
