import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PaginatedList } from '@/components';

import { useOwnOpportunities } from '../opportunityQueries';
import { OwnOpportunityCard } from './OwnOpportunityCard';
import { usePostAction } from './usePostAction';

export function HiringSegment() {
  const { t } = useTranslation();
  const query = useOwnOpportunities();
  const postAction = usePostAction();
  const isListComplete = query.items.length > 0 && !query.hasNextPage;

  return (
    <PaginatedList
      query={query}
      variant="cards"
      renderItem={({ item }) => <OwnOpportunityCard opportunity={item} />}
      footer={isListComplete && <Button variant="secondary" {...postAction} />}
      empty={
        <EmptyState
          icon="megaphone"
          title={t('opportunities.hiring.emptyTitle')}
          message={t('opportunities.hiring.emptyMessage')}
          action={postAction}
        />
      }
    />
  );
}
