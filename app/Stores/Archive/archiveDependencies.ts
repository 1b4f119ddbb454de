import type { Storage } from '@Services/Storage/storage';
import type { CountdownsStore } from '../countdownsStore';
import type { DocumentsStore } from '../documentsStore';
import type { HabitsStore } from '../habitsStore';
import type { LibraryStore } from '../libraryStore';

/** The stores that hold what an export contains. */
export interface DataStores {
  storage: Pick<Storage, 'privateFiles'>;
  library: LibraryStore;
  documents: DocumentsStore;
  countdowns: CountdownsStore;
  habits: HabitsStore;
}
