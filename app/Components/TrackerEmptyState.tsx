import type { TrackerKind } from '@Domain/tracker';
import { getText } from '@Locales/getText';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

const ICONS = { countdown: Hourglass, habit: Flame };

interface TrackerEmptyStateProps {
  kind: TrackerKind;
  onAdd: () => void;
}

export function TrackerEmptyState({ kind, onAdd }: TrackerEmptyStateProps): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ICONS[kind]}
        badgeIcon={Plus}
        title={getText(`${kind}s.emptyTitle`)}
        description={getText(`${kind}s.emptyDescription`)}
      >
        <Button icon={Plus} label={getText(`${kind}s.add`)} onPress={onAdd} />
      </EmptyState>
    </ScreenScrollView>
  );
}
