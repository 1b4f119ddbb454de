import { getWidgetContent, getWidgetMessageTitle } from '../../../tests/support/widgetStates';
import { buildContentTimeline } from './timeline';

const dailyTimeline = buildContentTimeline('sheaf://habits', '2027-01-09', (date) => date);

it.each(['2027-01-09', '2027-01-10', '2027-02-08'])('has its own content for %s', (date) => {
  expect(getWidgetContent(dailyTimeline, date)).toBe(date);
});

it('asks for the app to be opened after 31 days', () => {
  expect(getWidgetMessageTitle(dailyTimeline, '2027-02-09')).toBe('Open Sheaf');
});

it('shows its first content on an earlier date', () => {
  expect(getWidgetContent(dailyTimeline, '2027-01-08')).toBe('2027-01-09');
});

it('stores the content of consecutive equal dates once', () => {
  const timeline = buildContentTimeline('sheaf://habits', '2027-01-09', (date) => date.slice(0, 7));

  expect(timeline.map(({ startDate }) => startDate)).toEqual([
    '2027-01-09',
    '2027-02-01',
    '2027-02-09',
  ]);
});
