import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, QueryView, Screen, SearchField } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { getSections } from '../data/getSections';
import { useLinkLibrary } from '../useLinkLibrary';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryHeader } from './LibraryHeader';
import { LibraryList } from './LibraryList';
import { LibrarySheets } from './LibrarySheets';
import { LibraryToolbar } from './LibraryToolbar';
import { SearchSummary } from './SearchSummary';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useHardwareBack } from './useHardwareBack';
import { useLibraryActions } from './useLibraryActions';
import { useLinkSearch } from './useLinkSearch';
import { useLinkSelection } from './useLinkSelection';

const EMPTY_LIBRARY = { groups: [], links: [] };

function getSelectedLinks(library, selectedIds) {
  return getSections(library).flatMap(({ links }) => links.filter(({ id }) => selectedIds.has(id)));
}

export function LinkLibraryScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useLinkLibrary();
  const library = query.data ?? EMPTY_LIBRARY;
  const actions = useLibraryActions();
  const selection = useLinkSelection();
  const { searchText, setSearchText, results } = useLinkSearch(library);
  const [sheet, setSheet] = useState(null);

  const selectedLinks = selection.selectedIds && getSelectedLinks(library, selection.selectedIds);
  const isEmpty = library.links.length === 0 && library.groups.length === 0;
  const isSearchOpen = searchText !== null && !isEmpty;
  const toggleSearch = () => setSearchText(isSearchOpen ? null : '');
  const startSelection = () => selection.setSelected([], true);
  useHardwareBack(
    Boolean(selectedLinks) || isSearchOpen,
    selectedLinks ? selection.endSelection : toggleSearch,
  );

  function renderListHeader() {
    if (isEmpty) return <EmptyLibrary />;
    if (!results) {
      return (
        <LibraryToolbar
          library={library}
          isSelecting={Boolean(selectedLinks)}
          onStartSelection={startSelection}
        />
      );
    }
    return (
      <SearchSummary
        resultCount={results.length}
        onClearSearch={() => setSearchText('')}
        onStartSelection={startSelection}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      offlineMessage={query.data && t('links.library.offline')}
      header={
        selectedLinks ? (
          <SelectionHeader
            selection={selection}
            selectedCount={selectedLinks.length}
            visibleLinks={results ?? library.links}
          />
        ) : (
          <LibraryHeader
            hasActions={!isEmpty}
            isSearchOpen={isSearchOpen}
            onToggleSearch={toggleSearch}
          />
        )
      }
      footer={
        selectedLinks && (
          <SelectionActions
            links={selectedLinks}
            actions={actions}
            onMove={() => setSheet({ name: 'moveToGroup', links: selectedLinks })}
            onDone={selection.endSelection}
          />
        )
      }
    >
      {isSearchOpen && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('links.search.placeholder')}
          className="mx-4 mb-2"
        />
      )}
      <QueryView query={query} stateClassName="px-4 pb-2 pt-1">
        {() => (
          <LibraryList
            library={library}
            searchResults={results}
            selection={selection}
            actions={actions}
            onOpenSheet={setSheet}
            onRefresh={query.refetch}
            ListHeaderComponent={
              // A group header has its own top margin.
              <View className={library.groups.length === 0 ? 'pb-3' : 'pb-0'}>
                {renderListHeader()}
              </View>
            }
            ListFooterComponent={
              isEmpty || results || selectedLinks ? null : (
                <Button
                  variant="secondary"
                  icon="folder-outline"
                  title={t('links.groups.new')}
                  disabled={isOffline}
                  onPress={() => setSheet({ name: 'groupName' })}
                  className="mt-3"
                />
              )
            }
          />
        )}
      </QueryView>
      <LibrarySheets
        sheet={sheet}
        onChange={setSheet}
        library={library}
        actions={actions}
        selection={selection}
      />
    </Screen>
  );
}
