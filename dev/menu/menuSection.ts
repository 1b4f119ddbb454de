import type { CalendarDate } from '@Domain/calendarDate';
import type { ComponentType } from 'react';
import type { FakeServices } from '../createFakeServices';
import type { Seed } from '../seedFakes';

export type MenuAction = (fakes: FakeServices) => void;

/** One part of the developer menu. Each key is an item's label, unique in the whole menu. */
export interface MenuSection {
  title: string;
  /** A scenario replaces all data with its seed and relaunches the app. */
  scenarios?: Record<string, (today: CalendarDate) => Seed>;
  /** An action changes the fakes while the app runs. */
  actions?: Record<string, MenuAction>;
  /** A preview covers the app with something that the phone draws outside it. */
  previews?: Record<string, ComponentType<{ fakes: FakeServices }>>;
}
