import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Screen, ScreenHeader, SegmentedControl } from '@/components';
import { InsightsSegment } from '@/features/insights/InsightsSegment';
import { CrewSegment } from '@/features/opportunities/crew/CrewSegment';
import { HiringSegment } from '@/features/opportunities/hiring/HiringSegment';
import { usePostAction } from '@/features/opportunities/hiring/usePostAction';
import { ProposalsSegment } from '@/features/proposals/ProposalsSegment';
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
  const { title, ...postAction } = usePostAction();
  const { data: summary } = useSummary();
  const segment = SEGMENTS.find(({ value }) => value === params.segment) ?? SEGMENTS[0];

  const postButton = segment.value === 'hiring' && (
    <IconButton {...postAction} label={t('opportunities.editor.createTitle')} />
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader leading="none" title={t('workspace.title')} actions={postButton} />}
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          segments={SEGMENTS.map(({ value, summaryField }) => ({
            value,
            label: t(`workspace.segments.${value}`),
            badgeCount: summaryField && summary?.[summaryField],
          }))}
          value={segment.value}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      <segment.Content />
    </Screen>
  );
}
