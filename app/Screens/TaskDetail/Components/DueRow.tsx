import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Row';
import { useTheme } from '@Contexts/ThemeContext';
import { getDueDate } from '@Domain/dueAt';
import type { Task } from '@Domain/list';
import { useToday } from '@Hooks/useToday';
import { formatDueAt } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

interface DueRowProps {
  task: Task;
  isPro: boolean;
  onPress: () => void;
  onClear: () => void;
}

export function DueRow({ task, isPro, onPress, onClear }: DueRowProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const label = getText('taskDetail.due.label');
  const rowProps = { icon: Calendar, label, hasProBadge: !isPro, onPress };
  if (task.dueAt === null)
    return <Row {...rowProps} value={getText('taskDetail.none')} hasChevron />;

  const isOverdue = !task.done && getDueDate(task.dueAt) < today;
  return (
    <Row
      {...rowProps}
      value={formatDueAt(task.dueAt, today)}
      valueColor={isOverdue ? colors.danger : colors.accent}
      trailing={
        isPro && (
          <IconButton
            variant="plain"
            icon={X}
            iconSize={18}
            label={getText('taskDetail.due.clear')}
            onPress={onClear}
          />
        )
      }
    />
  );
}
