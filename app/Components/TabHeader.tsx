import type { ReactElement, ReactNode } from 'react';
import { APPEARANCE_SWITCH_WIDTH, AppearanceSwitch } from './AppearanceSwitch';
import { ScreenHeader } from './ScreenHeader';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
}

/** The header of a tab: a centered title and the moon and sun switch. */
export function TabHeader({ title, leading }: TabHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={title}
      leading={leading}
      trailing={<AppearanceSwitch />}
      sideWidth={APPEARANCE_SWITCH_WIDTH}
    />
  );
}
