import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { toCalendarDate, toTimeOfDay } from '@Domain/calendarDate';
import type { ConflictResolution, ListConflict } from '@Domain/documentState';
import type { ListKey } from '@Domain/list';
import type { ListChanges } from '@Domain/listChanges';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useIsContentHidden } from '@Hooks/useIsContentHidden';
import { useListEntry } from '@Hooks/useListEntry';
import { useRetainedAuthorization } from '@Hooks/useRetainedAuthorization';
import { useSaveStatus } from '@Hooks/useSaveStatus';
import { useToday } from '@Hooks/useToday';
import { describeChanges } from '@Locales/describeChanges';
import { formatRelativeDate, formatTime } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import GitMerge from 'lucide-react-native/icons/git-merge';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

/** With less room for each at the default text size, the two sides stack. */
const MIN_SIDE_WIDTH = 156;

interface ConflictChoiceSheetProps {
  listKey: ListKey;
  onClose: () => void;
}

/** Asks how to resolve one list's conflict. Renders nothing once it is resolved. */
export function ConflictChoiceSheet({ listKey, onClose }: ConflictChoiceSheetProps): ReactNode {
  const entry = useListEntry(listKey);
  const { conflict } = useSaveStatus(listKey);
  useRetainedAuthorization(entry);
  if (!entry || !conflict) return null;

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <IconTile icon={GitMerge} hueId="amber" />
        <AppText variant="cardTitle" isSecondary numberOfLines={2} style={styles.name}>
          {entry.name}
        </AppText>
      </View>
      <AppText role="heading" variant="header">
        {getText('recovery.conflict.title')}
      </AppText>
      <ConflictChoices entry={entry} conflict={conflict} />
    </Sheet>
  );
}

interface ConflictChoicesProps {
  entry: ListEntry;
  conflict: ListConflict;
}

function ConflictChoices({ entry, conflict }: ConflictChoicesProps): ReactElement {
  const { documents, lock } = useStores();
  const isHidden = useIsContentHidden(toLockableContent(entry));
  const { runAction, isPending, errorText } = useAsyncAction();
  const sideStyle = [styles.side, { flexBasis: MIN_SIDE_WIDTH * useWindowDimensions().fontScale }];

  function renderChoice(resolution: ConflictResolution): ReactElement {
    const isRecommended = resolution === (conflict.canMerge ? 'merge' : 'reload');
    return (
      <Button
        label={getText(`recovery.conflict.${resolution}`)}
        variant={isRecommended ? 'primary' : 'secondary'}
        disabled={isPending}
        onPress={() => runAction(() => documents.resolveConflict(entry.key, resolution))}
      />
    );
  }

  if (isHidden) {
    return (
      <>
        <AppText isSecondary>{getText('recovery.conflict.lockedDescription')}</AppText>
        <Button
          icon={LockOpen}
          label={getText('recovery.conflict.unlock')}
          onPress={() => void lock.authorizeList(entry.key)}
        />
      </>
    );
  }
  return (
    <>
      <AppText isSecondary>{getText('recovery.conflict.description')}</AppText>
      <View style={styles.choices}>
        <View style={styles.pair}>
          <View style={sideStyle}>
            <SideSummary side="remoteSide" changes={conflict.remoteChanges} />
            {renderChoice('reload')}
          </View>
          <View style={sideStyle}>
            <SideSummary side="localSide" changes={conflict.localChanges} />
            {renderChoice('keepMine')}
          </View>
        </View>
        {conflict.canMerge && renderChoice('merge')}
        <FieldError message={errorText} />
      </View>
    </>
  );
}

interface SideSummaryProps {
  side: 'remoteSide' | 'localSide';
  changes: ListChanges;
}

function SideSummary({ side, changes }: SideSummaryProps): ReactElement {
  const { hues } = useTheme();
  const today = useToday();
  const instant = new Date(changes.updatedAt);
  const date = toCalendarDate(instant);
  const time = date === today ? formatTime(toTimeOfDay(instant)) : formatRelativeDate(date, today);
  return (
    <View accessible style={[styles.summary, { backgroundColor: hues.amber.tint }]}>
      <AppText variant="caption" isSecondary>
        {getText(`recovery.conflict.${side}`, { time })}
      </AppText>
      <AppText weight="medium">{describeChanges(changes)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  choices: { gap: CARD_GAP },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  name: { flex: 1 },
  side: { flexGrow: 1, flexShrink: 1, gap: CARD_GAP },
  summary: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
});
