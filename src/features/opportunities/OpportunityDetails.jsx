import { View } from 'react-native';

import { Card, Text, UserRow } from '@/components';

import { OpportunityBadgeRow, OpportunityKindBadge } from './OpportunityBadges';

/** An opportunity in full, as applicants read it and as the editor previews it. */
export function OpportunityDetails({ opportunity, onPosterPress, className }) {
  return (
    <Card className={className}>
      <View className="gap-3">
        <OpportunityBadgeRow opportunity={opportunity}>
          <OpportunityKindBadge kind={opportunity.kind} />
        </OpportunityBadgeRow>
        <Text role="heading" aria-level={2} variant="title">
          {opportunity.title}
        </Text>
        <UserRow
          user={opportunity.poster}
          onPress={onPosterPress}
          className="rounded-input bg-surface-muted px-3"
        />
        <Text selectable>{opportunity.description}</Text>
      </View>
    </Card>
  );
}
