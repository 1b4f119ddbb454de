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
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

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
        <AppText variant="cardTitle" isSecondary numberOfLines={2} style={styles.cell}>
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

  function renderChoice(resolution: ConflictResolution): ReactElement {
    const isRecommended = resolution === (conflict.canMerge ? 'merge' : 'reload');
    return (
      <Button
        label={getText(`recovery.conflict.${resolution}`)}
        variant={isRecommended ? 'primary' : 'secondary'}
        disabled={isPending}
        onPress={() => runAction(() => documents.resolveConflict(entry.key, resolution))}
        style={resolution !== 'merge' && styles.pairedButton}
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
          <SideSummary side="remoteSide" changes={conflict.remoteChanges} />
          <SideSummary side="localSide" changes={conflict.localChanges} />
        </View>
        <View style={styles.pair}>
          {renderChoice('reload')}
          {renderChoice('keepMine')}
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
    <View accessible style={[styles.cell, styles.side, { backgroundColor: hues.amber.tint }]}>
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
  cell: { flex: 1 },
  // Equal halves, which wrap to full width when large text does not fit.
  pairedButton: { flexGrow: 1, minWidth: '48%' },
  side: { gap: 2, paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADIUS.card },
});
