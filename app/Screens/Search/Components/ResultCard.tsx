import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { ListTile } from '@Components/ListTile';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListKey, Task } from '@Domain/list';
import { findTaskExcerpt, type SearchResult } from '@Domain/search';
import { useOpenList } from '@Hooks/useOpenList';
import { getText } from '@Locales/getText';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HighlightedText } from './HighlightedText';

const TILE_SIZE = 36;

function getCaption({ entry, task }: SearchResult): string {
  if (task === null) return getText(entry.isLocked ? 'search.lockedList' : 'search.list');
  return task.done ? getText('search.doneInList', { name: entry.name }) : entry.name;
}

interface ResultCardProps extends SearchResult {
  terms: string[];
  onToggle: (listKey: ListKey, task: Task) => void;
}

export const ResultCard = memo(function ResultCard({
  entry,
  task,
  terms,
  onToggle,
}: ResultCardProps): ReactElement {
  const { colors } = useTheme();
  const { openList, openTask } = useOpenList();
  const title = task?.title ?? entry.name;
  const caption = getCaption({ entry, task });
  const excerpt = task && findTaskExcerpt(task, terms);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.leading}>
        {task ? (
          <Checkbox
            label={title}
            isChecked={task.done}
            onChange={() => onToggle(entry.key, task)}
          />
        ) : (
          <ListTile entry={entry} size={TILE_SIZE} />
        )}
      </View>
      <Touchable
        aria-label={`${title}, ${caption}`}
        accessibilityHint={excerpt?.text}
        onPress={() => (task ? openTask(entry.key, task.id) : openList(entry.key))}
        style={styles.texts}
      >
        <AppText
          weight="medium"
          isSecondary={task?.done}
          numberOfLines={3}
          style={task?.done && styles.doneTitle}
        >
          <HighlightedText text={title} terms={terms} />
        </AppText>
        {excerpt && (
          <AppText variant="label" weight="regular" numberOfLines={2}>
            {getText(`search.source.${excerpt.source}`)}
            <HighlightedText text={excerpt.text} terms={terms} />
          </AppText>
        )}
        <AppText variant="caption" isSecondary numberOfLines={1}>
          {caption}
        </AppText>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: CARD_GAP,
    paddingLeft: 6,
    borderRadius: RADIUS.card,
  },
  leading: { width: MIN_HIT_SIZE, alignItems: 'center' },
  texts: { flex: 1, gap: 2, paddingVertical: 12, paddingRight: 14 },
  doneTitle: { textDecorationLine: 'line-through' },
});
