import type { WidgetMessage } from '@Domain/widgetSnapshot';
import { getText } from './getText';

export type WidgetMessageName =
  'outdated' | 'noList' | 'lockedList' | 'missingList' | 'noCountdowns' | 'noHabits';

export function getWidgetMessage(name: WidgetMessageName): WidgetMessage {
  return { title: getText(`widgets.${name}.title`), caption: getText(`widgets.${name}.caption`) };
}
