import type { Countdown } from '@Domain/countdown';
import type { Habit } from '@Domain/habit';
import { COUNTDOWN_FORMAT, HABIT_FORMAT } from '@Domain/trackerFile';
import type { FakeStorage } from './fakeStorage';

/** Writes the tracker files synchronously. The file of an omitted kind is left as it is. */
export function seedTrackers(
  { privateFiles }: FakeStorage,
  { countdowns, habits }: { countdowns?: Countdown[]; habits?: Habit[] },
): void {
  if (countdowns) {
    privateFiles.putFile(
      COUNTDOWN_FORMAT.fileName,
      COUNTDOWN_FORMAT.serializeFile({ items: countdowns }),
    );
  }
  if (habits) {
    privateFiles.putFile(HABIT_FORMAT.fileName, HABIT_FORMAT.serializeFile({ items: habits }));
  }
}
