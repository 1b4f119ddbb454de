import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { ListTile } from '@Components/ListTile';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { findTaskExcerpt, type SearchResult } from '@Domain/search';
import { useOpenList } from '@Hooks/useOpenList';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HighlightedText } from './HighlightedText';

const TILE_SIZE = 36;

function getCaption({ entry, task }: SearchResult): string {
  if (task === null) return getText(entry.isLocked ? 'search.lockedList' : 'search.list');
  return task.done ? getText('search.doneInList', { name: entry.name }) : entry.name;
}

interface ResultCardProps {
  result: SearchResult;
  terms: string[];
}

export function ResultCard({ result, terms }: ResultCardProps): ReactElement {
  const { tasks } = useStores();
  const { colors } = useTheme();
  const { openList, openTask } = useOpenList();
  const { entry, task } = result;
  const title = task?.title ?? entry.name;
  const caption = getCaption(result);
  const excerpt = task && findTaskExcerpt(task, terms);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.leading}>
        {task ? (
          <Checkbox
            label={title}
            isChecked={task.done}
            onChange={(isDone) => tasks.setTaskDone(entry.key, task.id, isDone)}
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
        <AppText weight="medium" numberOfLines={3}>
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
}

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
});
