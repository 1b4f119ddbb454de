import { toCalendarDate } from '@Domain/calendarDate';
import { isListFileName } from '@Domain/fileName';
import { serializeListFile } from '@Domain/listFile';
import { COUNTDOWN_FORMAT, HABIT_FORMAT } from '@Domain/trackerFile';
import { createArchiveWriter } from '@Persistence/Archive/archiveWriter';
import { strToU8 } from 'fflate';
import type { FakeServices } from '../createFakeServices';
import { getLocationFiles } from '../getLocationFiles';
import { createSampleList } from '../sampleLists';
import { createSampleCountdowns, createSampleHabits } from '../sampleTrackers';
import type { MenuSection } from './menuSection';

const READ_DELAY_MS = 1000;

/** The current lists, one more list, and the sample countdowns and habits. */
function buildSampleExport(fakes: FakeServices): Uint8Array {
  const files = getLocationFiles(fakes);
  const today = toCalendarDate(new Date());
  const writer = createArchiveWriter();
  for (const path of files.listFilePaths().filter(isListFileName)) {
    writer.addListFile({ path, bytes: files.getFileBytes(path) });
  }
  const listText = serializeListFile(createSampleList('Reading', ['Middlemarch']));
  const countdownsText = COUNTDOWN_FORMAT.serializeFile({ items: createSampleCountdowns(today) });
  const habitsText = HABIT_FORMAT.serializeFile({ items: createSampleHabits(today) });
  writer.addListFile({ path: 'Reading.sheaf', bytes: strToU8(listText) });
  writer.addTrackerFile('countdowns', strToU8(countdownsText));
  writer.addTrackerFile('habits', strToU8(habitsText));
  return writer.finishArchive();
}

function delayRead<Content>(readFile: (path: string) => Promise<Content>): typeof readFile {
  return async (path) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return readFile(path);
  };
}

export const archiveSection: MenuSection = {
  title: 'Export and restore',
  actions: {
    'The next picked file is an export': (fakes) =>
      fakes.fileExchange.setPickedFile({ name: 'Export.zip', content: buildSampleExport(fakes) }),
    'The next picked file is a truncated export': (fakes) =>
      fakes.fileExchange.setPickedFile({
        name: 'Export.zip',
        content: buildSampleExport(fakes).slice(0, 500),
      }),
    'Each file takes a second to read': (fakes) => {
      const files = getLocationFiles(fakes);
      files.readText = delayRead(files.readText);
      files.readBytes = delayRead(files.readBytes);
    },
  },
};
