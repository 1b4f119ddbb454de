import type { CalendarDate } from '@Domain/calendarDate';
import { serializeListFile } from '@Domain/listFile';
import { createKitchenList, createSampleList } from '../sampleLists';
import { createSampleSeed } from '../sampleSeed';
import type { Seed } from '../seedFakes';
import type { MenuSection } from './menuSection';

const LONG_NAME = 'Everything to sort out before the family reunion in Guimarães next summer';
const LONG_TITLE =
  'Book seats on the night train from Lisbon for everyone who has confirmed, and ask about the group discount';
const DEEP_PATH = `${LONG_NAME}/Travel/Trains/Tickets/${LONG_NAME}.sheaf`;

function createProblemSeed(today: CalendarDate): Seed {
  const kitchen = createKitchenList(today);
  return {
    location: 'cloud',
    files: {
      'Budget.sheaf': serializeListFile(createSampleList('Budget', ['Pay rent'])).slice(0, 200),
      'Holidays.sheaf': createSampleList('Holidays', ['Renew passports']),
      'Kitchen.sheaf': kitchen,
      'Kitchen (conflicted copy).sheaf': { ...kitchen, tasks: kitchen.tasks.slice(1) },
    },
    prepareFakes: ({ storage }) => {
      storage.cloudFiles.putDirectory('Garden');
      storage.cloudFiles.setDownloaded('Holidays.sheaf', false);
    },
  };
}

function createLongNamesSeed(today: CalendarDate): Seed {
  const list = createSampleList(LONG_NAME, [
    { title: LONG_TITLE, dueAt: today },
    { title: 'Call the station', dueAt: today, notesHtml: `<p>${LONG_TITLE}</p>` },
  ]);
  return { pro: true, settings: { widgetListPath: DEEP_PATH }, files: { [DEEP_PATH]: list } };
}

function createManyListsSeed(): Seed {
  const fileEntries = Array.from({ length: 1000 }, (_, index) => {
    const name = `Project ${index + 1}`;
    const path = `Client ${Math.floor(index / 20) + 1}/${name}.sheaf`;
    return [path, createSampleList(name, ['Send the quote', 'Book the kickoff'])] as const;
  });
  return { files: Object.fromEntries(fileEntries) };
}

export const listsSection: MenuSection = {
  title: 'Lists',
  scenarios: {
    'Unreadable, not downloaded and duplicate lists': createProblemSeed,
    'Long names in deep folders': createLongNamesSeed,
    '1,000 lists': createManyListsSeed,
    'Lists that never finish loading': (today) => ({
      ...createSampleSeed(today),
      prepareFakes: ({ storage }) => {
        storage.cloudFiles.listDirectory = () => new Promise(() => {});
      },
    }),
    'Location unreachable at first launch': () => ({
      location: 'cloud',
      prepareFakes: ({ storage }) => {
        storage.cloudFiles.behavior.isUnreachable = true;
      },
    }),
  },
};
