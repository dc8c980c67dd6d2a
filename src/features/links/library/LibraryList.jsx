import { useMemo } from 'react';

import { useBottomInset, useRefreshControl } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useStableCallback } from '@/hooks/useStableCallback';
import { SCREEN_MARGIN } from '@/theme';

import { DraggableList } from '../drag/DraggableList';
import { useCollapsedGroupsStore } from '../groups/useCollapsedGroupsStore';
import { buildRows } from './buildRows';
import { GroupHeaderRow } from './GroupHeaderRow';
import { LibraryLinkRow } from './LibraryLinkRow';

const getRowKey = (row) => row.key;

/** The rows of `library`. With `searchResults`, groups are open and links cannot move. */
export function LibraryList({
  library,
  searchResults,
  selection: { selectedIds, setSelected },
  actions,
  onOpenSheet,
  onRefresh,
  ...listProps
}) {
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const { collapsedGroupIds, setCollapsed } = useCollapsedGroupsStore();
  const rows = useMemo(
    () => buildRows(library, collapsedGroupIds, searchResults),
    [collapsedGroupIds, library, searchResults],
  );
  const canMove = !isOffline && !searchResults && !selectedIds;

  const togglePin = useStableCallback(actions.togglePin);
  const openLinkMenu = useStableCallback((link) =>
    onOpenSheet({ name: 'linkMenu', linkId: link.id }),
  );
  const openGroupMenu = useStableCallback((groupId) => onOpenSheet({ name: 'groupMenu', groupId }));
  const moveLinkByOffset = useStableCallback((link, offset) => {
    const from = rows.findIndex((row) => row.key === link.id);
    actions.moveLink(rows, { from, to: from + offset });
  });
  const selectGroup = useStableCallback((groupId, isSelected) =>
    setSelected(rows.find((row) => row.groupId === groupId).links, isSelected),
  );

  function renderHeader({ groupId, name, links, visibility, tapCount, isCollapsed }) {
    const isSelected = selectedIds
      ? links.length > 0 && links.every(({ id }) => selectedIds.has(id))
      : undefined;
    return (
      <GroupHeaderRow
        groupId={groupId}
        name={name}
        visibility={visibility}
        tapCount={tapCount}
        isCollapsed={isCollapsed}
        isSelected={isSelected}
        isOffline={isOffline}
        onCollapse={searchResults ? undefined : setCollapsed}
        onOpenMenu={openGroupMenu}
        onSelect={selectGroup}
      />
    );
  }

  function renderRow({ item: row, index }) {
    if (row.type === 'header') return renderHeader(row);
    return (
      <LibraryLinkRow
        link={row.link}
        isFirst={row.isFirst}
        isLast={row.isLast}
        isSelected={selectedIds?.has(row.key)}
        isOffline={isOffline}
        canMoveUp={canMove && index > (rows[0].type === 'header' ? 1 : 0)}
        canMoveDown={canMove && index < rows.length - 1}
        onOpenMenu={openLinkMenu}
        onSelect={setSelected}
        onTogglePin={togglePin}
        onMove={moveLinkByOffset}
      />
    );
  }

  return (
    <DraggableList
      testID="link-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onReorder={actions.moveLink}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: selectedIds ? SCREEN_MARGIN : bottomInset,
      }}
      {...listProps}
    />
  );
}
