import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, IconCircle, ListRow, Text, Touchable, UserRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { ApplicationStatusBadge } from '../ApplicationStatusBadge';
import { WithdrawButton } from './WithdrawButton';

/** @param {{ application: import('@/api/schema').components['schemas']['OwnApplication'] }} props */
export function OwnApplicationCard({ application }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { message, opportunity, status } = application;
  const age = formatRelativeTime(application.createdAt);

  if (!opportunity) {
    return (
      <Card>
        <ListRow
          leading={<IconCircle icon="eye-off" tone="neutral" size={44} />}
          title={t('common.noLongerAvailable')}
          subtitle={age}
          className="p-0"
        />
      </Card>
    );
  }

  return (
    <Card padded={false}>
      <Touchable
        onPress={() => router.push(`/opportunities/${opportunity.id}`)}
        className="gap-3 p-4"
      >
        <UserRow user={opportunity.poster} subtitle={age} chevron className="p-0" />
        <View className="gap-1">
          <Text variant="section">{opportunity.title}</Text>
          {Boolean(message) && (
            <Text tone="secondary" numberOfLines={3}>
              {message}
            </Text>
          )}
        </View>
      </Touchable>
      <View className="min-h-12 flex-row items-center gap-2 bg-surface-muted pe-2 ps-4">
        <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
          <ApplicationStatusBadge status={status} />
          {opportunity.status === 'closed' && (
            <Badge icon="lock-closed" label={t('applications.own.requestClosed')} />
          )}
        </View>
        <WithdrawButton
          application={application}
          aria-label={t('applications.withdraw.label', { title: opportunity.title })}
        />
      </View>
    </Card>
  );
}
