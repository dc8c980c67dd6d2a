import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, PaginatedList, Screen, ScreenHeader } from '@/components';

import { OwnApplicationCard } from './OwnApplicationCard';
import { useOwnApplications } from './ownApplicationQueries';

export function OwnApplicationsScreen() {
  const { t } = useTranslation();
  const query = useOwnApplications();

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('applications.own.title')} />}>
      <PaginatedList
        query={query}
        variant="cards"
        renderItem={({ item }) => <OwnApplicationCard application={item} />}
        empty={
          <EmptyState
            icon="documents"
            title={t('applications.own.emptyTitle')}
            message={t('applications.own.emptyMessage')}
            action={{
              title: t('applications.own.browse'),
              icon: 'search',
              onPress: () => router.dismissTo('/workspace?segment=crew'),
            }}
          />
        }
      />
    </Screen>
  );
}
