import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { Card, IconCircle, QueryView, SkeletonList, Text } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useFormatters } from '@/hooks/useFormatters';

// Each row names two fields of DeletionPreview.
const COUNT_ROWS = [
  { icon: 'link', fields: ['linkCount', 'placeCount'] },
  { icon: 'people', fields: ['contactCount', 'bookmarkCount'] },
  { icon: 'briefcase', fields: ['openOpportunityCount', 'applicantCount'] },
  { icon: 'paper-plane', fields: ['proposalCount', 'applicationCount'] },
];

/** What a deletion removes and the date by which it is erased, as counted by the server. */
export function DeletionSummary() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const api = useApi();
  const previewQuery = useQuery({
    queryKey: queryKeys.deletionPreview,
    queryFn: ({ signal }) => api.GET('/me/deletion', { signal }),
    // Counts from an earlier visit must never be shown before an irreversible action.
    gcTime: 0,
  });

  function formatCounts(preview, fields) {
    const [first, second] = fields.map((field) =>
      t(`account.deletion.counts.${field}`, { count: preview[field] }),
    );
    return t('account.deletion.countPair', { first, second });
  }

  return (
    <QueryView query={previewQuery} skeleton={<SkeletonList rowCount={COUNT_ROWS.length} />}>
      {(preview) => (
        <Card className="gap-2">
          <Text variant="section" role="heading">
            {t('account.deletion.heading')}
          </Text>
          <Text tone="secondary">
            {t('account.deletion.explanation', { date: formatDate(preview.eraseBy, 'long') })}
          </Text>
          {COUNT_ROWS.map(({ icon, fields }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <IconCircle icon={icon} tone="danger" />
              <Text className="flex-1">{formatCounts(preview, fields)}</Text>
            </View>
          ))}
        </Card>
      )}
    </QueryView>
  );
}
