import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader, SegmentedControl } from '@/components';
import { InsightsSegment } from '@/features/insights/InsightsSegment';
import { CrewSegment } from '@/features/opportunities/crew/CrewSegment';
import { HiringSegment } from '@/features/opportunities/hiring/HiringSegment';
import { ProposalsSegment } from '@/features/proposals/ProposalsSegment';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSummary } from '@/hooks/useSummary';

const SEGMENTS = [
  { value: 'proposals', Content: ProposalsSegment, summaryField: 'pendingProposalCount' },
  { value: 'crew', Content: CrewSegment },
  { value: 'hiring', Content: HiringSegment, summaryField: 'newApplicationCount' },
  { value: 'insights', Content: InsightsSegment },
];

export function WorkspaceScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isOffline = useIsOffline();
  const { data: summary } = useSummary();
  const segment = SEGMENTS.find(({ value }) => value === params.segment) ?? SEGMENTS[0];

  const postButton = segment.value === 'hiring' && (
    <IconButton
      icon="add"
      label={t('opportunities.editor.createTitle')}
      disabled={isOffline}
      onPress={() => router.push('/opportunities/edit')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader leading="none" title={t('workspace.title')} actions={postButton} />}
    >
      <SegmentedControl
        segments={SEGMENTS.map(({ value, summaryField }) => ({
          value,
          label: t(`workspace.segments.${value}`),
          badgeCount: summaryField && summary?.[summaryField],
        }))}
        value={segment.value}
        onChange={(value) => router.setParams({ segment: value })}
        className="mx-4 mb-2"
      />
      <segment.Content />
    </Screen>
  );
}
