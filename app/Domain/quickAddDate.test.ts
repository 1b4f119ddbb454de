import { getDueDate, getDueTime } from './dueAt';
import { parseQuickAddDate } from './quickAddDate';

const SATURDAY_MORNING = new Date(2027, 0, 9, 10);

function parseText(text: string) {
  const result = parseQuickAddDate(text, SATURDAY_MORNING);
  return result && [result.title, getDueDate(result.dueAt), getDueTime(result.dueAt)];
}

it.each([
  ['Buy paint today', 'Buy paint', '2027-01-09'],
  ['Buy paint tonight', 'Buy paint', '2027-01-09'],
  ['Buy paint Tomorrow', 'Buy paint', '2027-01-10'],
  ['  Buy paint,  tomorrow. ', 'Buy paint', '2027-01-10'],
  ['Buy paint - tmrw', 'Buy paint', '2027-01-10'],
  ['Buy paint the day after tomorrow', 'Buy paint', '2027-01-11'],
  ['Pay rent Friday', 'Pay rent', '2027-01-15'],
  ['Pay rent by fri', 'Pay rent', '2027-01-15'],
  ['Call Anna on Friday', 'Call Anna', '2027-01-15'],
  ['Report due next week', 'Report', '2027-01-16'],
  ['Dentist 15 Feb', 'Dentist', '2027-02-15'],
  ['Dentist on January 5th', 'Dentist', '2028-01-05'],
  ['Dentist 2027-02-03', 'Dentist', '2027-02-03'],
  ['Water plants in 3 days', 'Water plants', '2027-01-12'],
  ['Call May tomorrow', 'Call May', '2027-01-10'],
  ['Book room 12 tomorrow', 'Book room 12', '2027-01-10'],
  ['Buy sun cream tomorrow', 'Buy sun cream', '2027-01-10'],
  ['Call Mom Friday', 'Call Mom', '2027-01-15'],
  ['Lunch with Sam Tuesday', 'Lunch with Sam', '2027-01-12'],
  ['Turn the heating on tomorrow', 'Turn the heating on', '2027-01-10'],
  ['Stop by tomorrow', 'Stop by', '2027-01-10'],
  ['Check in tomorrow', 'Check in', '2027-01-10'],
  ['Finish this tomorrow', 'Finish this', '2027-01-10'],
  ['Dentist Fri 22 Jan', 'Dentist', '2027-01-22'],
  ['Dentist Friday, January 22', 'Dentist', '2027-01-22'],
  ['Dentist on the 15th of March', 'Dentist', '2027-03-15'],
  ['Dentist Tuesday next week', 'Dentist', '2027-01-12'],
  ['Cancel the trial in 30 days', 'Cancel the trial', '2027-02-08'],
])('reads the date in %j', (text, expectedTitle, expectedDate) => {
  expect(parseText(text)).toEqual([expectedTitle, expectedDate, null]);
});

it.each([
  ['Call tomorrow 2pm', '2027-01-10', '14:00'],
  ['Call tomorrow at 2:30 PM', '2027-01-10', '14:30'],
  ['Call at 5pm tomorrow', '2027-01-10', '17:00'],
  ['Call tomorrow at 5', '2027-01-10', '17:00'],
  ['Call tomorrow at 9', '2027-01-10', '09:00'],
  ['Call tomorrow 05:30', '2027-01-10', '05:30'],
  ['Call 15 Jan 14:30', '2027-01-15', '14:30'],
  ['Call sun 7pm', '2027-01-10', '19:00'],
  ['Call at noon', '2027-01-09', '12:00'],
  ['Call 9am', '2027-01-10', '09:00'],
  ['Call in 2 hours', '2027-01-09', '12:00'],
  ['Call tomorrow 2 p.m.', '2027-01-10', '14:00'],
  ['Call tomorrow 2.30pm', '2027-01-10', '14:30'],
  ['Call tomorrow by 5pm', '2027-01-10', '17:00'],
  ['Call at 3 tomorrow', '2027-01-10', '15:00'],
  ['Call at 3:30 on Friday', '2027-01-15', '15:30'],
  ['Call today at 7', '2027-01-09', '19:00'],
  ['Call tomorrow morning', '2027-01-10', '09:00'],
  ['Call Friday evening', '2027-01-15', '18:00'],
  ['Call this afternoon', '2027-01-09', '14:00'],
])('reads the date and time in %j', (text, expectedDate, expectedTime) => {
  expect(parseText(text)).toEqual(['Call', expectedDate, expectedTime]);
});

it.each([
  'Read 20 pages',
  'Buy sun cream',
  'Call May',
  'Call May 5 times',
  'Email April and June',
  'Join the march',
  'Sit in the sun',
  'Work on SAT',
  'Add flour 1/2',
  'Read John 3:16',
  'Install version 2.10',
  'Meet at 5',
  'Stretch for 30 minutes',
  'Run 5k in 30 minutes',
  'Read Around the World in 80 Days',
  'Do it now',
  'Morning run',
  'Plan date night',
  'Plan next week',
  "Review today's notes",
  'Friday drinks',
  'Black Friday',
  'Watch Freaky Friday',
  'Buy USA Today',
  'Watch Edge of Tomorrow',
  'Type up the notes from Monday',
  'Move the meeting to Friday',
  'Gym every Monday',
  'Yoga mon wed fri',
  'Clean next week Friday',
  'Scan invoice 2024-01-03',
])('keeps the ordinary title %j whole', (text) => {
  expect(parseText(text)).toBeNull();
});

it.each(['tomorrow', 'Tomorrow 2pm', 'on Friday'])('keeps %j, which has no other title', (text) => {
  expect(parseText(text)).toBeNull();
});

it.each(['Call 30 Feb', 'Call tomorrow 25:00'])('ignores the invalid date in %j', (text) => {
  expect(parseText(text)).toBeNull();
});

it('ignores a time whose date is elsewhere in the title', () => {
  expect(parseText('On Friday call Anna at 5pm')).toBeNull();
});
