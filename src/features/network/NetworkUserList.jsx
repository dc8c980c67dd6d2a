import { PaginatedList } from '@/components';

import { NetworkUserRow } from './NetworkUserRow';

const getShortId = (user) => user.shortId;

/** A PaginatedList of people. `source` and `addTitle` go to each NetworkUserRow. */
export function NetworkUserList({ source, addTitle, ...listProps }) {
  return (
    <PaginatedList
      keyExtractor={getShortId}
      renderItem={({ item }) => <NetworkUserRow user={item} source={source} addTitle={addTitle} />}
      {...listProps}
    />
  );
}
