import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, ListRow, Screen } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';

export function AccountDeletedScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useCurrentUser();
  const { eraseBy = '' } = useLocalSearchParams();
  const eraseDate = parseISO(eraseBy);

  // A deep link can open this route although nothing was deleted.
  if (user || !isValid(eraseDate)) return <Redirect href="/" />;

  return (
    <Screen
      contentClassName="grow justify-center"
      footer={
        <Button size="large" title={t('common.done')} onPress={() => router.replace('/sign-in')} />
      }
    >
      <EmptyState
        plain
        icon="checkmark"
        title={t('account.deleted.title')}
        message={t('account.deleted.message')}
      />
      <Card divided>
        <ListRow
          icon="eye-off"
          title={t('account.deleted.profileTitle')}
          subtitle={t('account.deleted.profileMessage')}
        />
        <ListRow
          icon="phone-portrait"
          title={t('account.deleted.deviceTitle')}
          subtitle={t('account.deleted.deviceMessage')}
        />
        <ListRow
          icon="trash"
          title={t('account.deleted.eraseTitle', { date: formatDate(eraseDate, 'long') })}
          subtitle={t('account.deleted.eraseMessage')}
        />
      </Card>
    </Screen>
  );
}
