import type { Countdown } from '@Domain/countdown';
import { createCountdown } from '../../../tests/support/trackerFixtures';
import { getWidgetContent, getWidgetMessageTitle } from '../../../tests/support/widgetStates';
import { buildCountdownsTimeline } from './countdownsTimeline';

const rent = createCountdown({ title: 'Rent', targetDate: '2027-01-31' });
const lisbon = createCountdown({ title: 'Lisbon', targetDate: '2027-02-26' });

function buildTimeline(countdowns: Countdown[]) {
  return buildCountdownsTimeline(countdowns, '2027-01-09', 'blue');
}

it.each([
  ['2027-01-09', '22', 'days left'],
  ['2027-01-30', '1', 'day left'],
  ['2027-01-31', 'Today', ''],
  ['2027-02-03', '3', 'days ago'],
])('on %s, shows 31 January as "%s %s"', (date, value, unit) => {
  expect(getWidgetContent(buildTimeline([rent]), date)).toMatchObject({ value, unit });
});

it('leads with the nearest countdown and names the next', () => {
  expect(getWidgetContent(buildTimeline([lisbon, rent]))).toMatchObject({
    title: 'Rent',
    nextLabel: 'Then Lisbon in 48',
    rows: [{ title: 'Lisbon', detail: '48 days' }],
  });
});

it('leads with the next countdown once the nearest has passed', () => {
  expect(getWidgetContent(buildTimeline([lisbon, rent]), '2027-02-01')).toMatchObject({
    title: 'Lisbon',
    nextLabel: 'Fri 26 Feb',
    rows: [{ title: 'Rent', detail: '1 day ago' }],
  });
});

it('shows the empty state when every countdown is archived', () => {
  expect(getWidgetMessageTitle(buildTimeline([{ ...rent, archived: true }]))).toBe('No dates yet');
});
