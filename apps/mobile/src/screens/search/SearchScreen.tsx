import { getSearchTerms } from '@toshdaftar/domain';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '../../components/forms/SearchInput';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionedList } from '../../components/lists/SectionedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonRows } from '../../components/states/Skeleton';
import { GUTTER, SPACING } from '../../theme';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearchResults';

function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const results = useSearchResults(query);
  const noMatchState = (
    <EmptyState
      icon="search-outline"
      tone="info"
      title={t('common.noMatchTitle')}
      message={t('search.noMatchMessage')}
      action={{ label: t('common.clear'), variant: 'secondary', onPress: onClear }}
    />
  );
  return (
    <SectionedList
      sections={results.error ? [] : (results.data ?? [])}
      getKey={({ record }) => record.id}
      renderRow={(result) => <SearchResultRow {...result} />}
      placeholder={<QueryContent query={results}>{() => noMatchState}</QueryContent>}
      footer={results.hasMoreEntries && !results.error && <SkeletonRows rowCount={2} />}
      onEndReached={results.loadMoreEntries}
    />
  );
}

// Memoized, so that a keystroke renders only the input, and the results follow with the deferred text.
const SearchBody = memo(function SearchBody({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  if (getSearchTerms(query).length > 0) return <SearchResults query={query} onClear={() => onChange('')} />;
  return (
    <ScrollContent>
      <EmptyState icon="search-outline" title={t('search.promptTitle')} message={t('search.promptMessage')} />
    </ScrollContent>
  );
});

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen title={t('common.search')}>
      <View style={styles.input}>
        <SearchInput autoFocus label={t('search.input')} value={text} onChange={setText} />
      </View>
      <SearchBody query={query} onChange={setText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: SPACING.xs },
});
