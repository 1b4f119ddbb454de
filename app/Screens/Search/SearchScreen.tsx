import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenList } from '@Components/ScreenList';
import { Spinner } from '@Components/Spinner';
import { searchLists, type SearchResult } from '@Domain/search';
import { parseSearchTerms } from '@Domain/searchText';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useListContents } from '@Hooks/useListContents';
import { useTaskToggle } from '@Hooks/useTaskToggle';
import { getText } from '@Locales/getText';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import {
  memo,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultCard } from './Components/ResultCard';
import { SearchBar } from './Components/SearchBar';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <ScreenLayout>
      <SearchBar query={query} onChange={setQuery} />
      <SearchResults query={deferredQuery} />
    </ScreenLayout>
  );
}

const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactElement {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const { entries, allEntries } = useBrowsableLists();
  const { contents, isLoading } = useListContents(entries);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const results = useMemo(
    () => searchLists(allEntries, contents, terms),
    [allEntries, contents, terms],
  );
  const { displayedRows, getDisplayedTask, toggleTask } = useTaskToggle(results);
  const isSearching = isLoading && terms.length > 0;
  const emptyTextGroup = terms.length === 0 ? 'search.start' : 'search.noResults';

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <ScreenList
      ref={listRef}
      data={displayedRows}
      keyExtractor={({ entry, task }) => `${entry.key}/${task?.id}`}
      renderItem={({ item: { entry, task } }) => (
        <ResultCard
          entry={entry}
          task={task && getDisplayedTask(task)}
          terms={terms}
          onToggle={toggleTask}
        />
      )}
      ListHeaderComponent={
        results.length === 0 ? null : (
          <AppText variant="label" isSecondary aria-live="polite" style={styles.status}>
            {getText('search.resultCount', { count: results.length })}
          </AppText>
        )
      }
      ListEmptyComponent={
        isSearching ? null : (
          <View style={styles.emptyState}>
            <EmptyState
              badgeIcon={Search}
              title={getText(`${emptyTextGroup}.title`)}
              description={getText(`${emptyTextGroup}.description`)}
            />
          </View>
        )
      }
      ListFooterComponent={isSearching ? <Spinner style={styles.status} /> : null}
    />
  );
});

const styles = StyleSheet.create({
  status: { paddingVertical: 8 },
  // Not centered, because the keyboard covers the lower half of the screen.
  emptyState: { paddingTop: 32 },
});
