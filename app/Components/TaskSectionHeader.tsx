import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { SectionHeader } from './SectionHeader';

interface TaskSectionHeaderProps {
  title: string;
  taskCount: number;
  color?: string;
}

export function TaskSectionHeader({
  taskCount,
  ...headerProps
}: TaskSectionHeaderProps): ReactElement {
  return (
    <SectionHeader
      {...headerProps}
      trailing={
        <AppText variant="caption" isSecondary>
          {getText('common.taskCount', { count: taskCount })}
        </AppText>
      }
    />
  );
}
