import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenList } from '@Components/ScreenList';
import { Spinner } from '@Components/Spinner';
import { useStores } from '@Contexts/StoresContext';
import { searchLists } from '@Domain/search';
import { parseSearchTerms } from '@Domain/searchText';
import { useBrowsableLists } from '@Hooks/useBrowsableLists';
import { useListContents } from '@Hooks/useListContents';
import { getText } from '@Locales/getText';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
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
  const allEntries = useStore(useStores().library, (state) => state.entries);
  const { contents, isLoading } = useListContents(useBrowsableLists().entries);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const results = useMemo(
    () => searchLists(allEntries, contents, terms),
    [allEntries, contents, terms],
  );
  const isSearching = isLoading && terms.length > 0;
  const emptyTextGroup = terms.length === 0 ? 'search.start' : 'search.noResults';

  return (
    <ScreenList
      data={results}
      keyExtractor={({ entry, task }) => `${entry.key}/${task?.id}`}
      renderItem={({ item }) => <ResultCard result={item} terms={terms} />}
      ListHeaderComponent={
        results.length === 0 ? null : (
          <AppText variant="label" isSecondary aria-live="polite" style={styles.status}>
            {getText('search.resultCount', { count: results.length })}
          </AppText>
        )
      }
      ListEmptyComponent={
        isSearching ? null : (
          <EmptyState
            badgeIcon={Search}
            title={getText(`${emptyTextGroup}.title`)}
            description={getText(`${emptyTextGroup}.description`)}
          />
        )
      }
      ListFooterComponent={isSearching ? <Spinner style={styles.status} /> : null}
    />
  );
});

const styles = StyleSheet.create({ status: { paddingVertical: 8 } });
