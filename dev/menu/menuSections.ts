import type { MenuSection } from './menuSection';

const sectionModules = require.context('.', false, /Section\.ts$/);

/** The section exported by each `*Section.ts` file of this directory, with General first. */
export const MENU_SECTIONS = sectionModules
  .keys()
  .flatMap((fileName) => Object.values(sectionModules<Record<string, MenuSection>>(fileName)))
  .sort((left, right) => Number(right.title === 'General') - Number(left.title === 'General'));

type ItemKind = Exclude<keyof MenuSection, 'title'>;
type MenuItem<Kind extends ItemKind> = NonNullable<MenuSection[Kind]>[string];

export function getMenuItem<Kind extends ItemKind>(kind: Kind, label: string): MenuItem<Kind> {
  const item = MENU_SECTIONS.map((section) => section[kind]?.[label]).find(Boolean);
  if (!item) throw new Error(`The developer menu has no item "${label}" in ${kind}`);
  return item as MenuItem<Kind>;
}
