import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export function BenefitList() {
  const { t } = useTranslation();
  const { plan, freePlanLimits } = useCurrentUser();
  const isNarrow = useIsNarrow();
  const benefits = [
    {
      icon: 'infinite',
      title: t('subscription.benefits.links'),
      subtitle: t('subscription.benefits.freeLimit', { limit: freePlanLimits.linkCount }),
    },
    {
      icon: 'location',
      title: t('subscription.benefits.places'),
      subtitle: t('subscription.benefits.freeLimit', { limit: freePlanLimits.placeCount }),
    },
    {
      icon: 'stats-chart',
      title: t('subscription.benefits.insights'),
      subtitle: t('subscription.benefits.insightsDetail'),
    },
    {
      icon: 'trophy',
      title: t('subscription.benefits.topLinks'),
      subtitle: t('subscription.benefits.topLinksDetail'),
    },
  ];

  return (
    <Card divided className="border border-border">
      {benefits.map(({ icon, title, subtitle }) => (
        <ListRow
          key={icon}
          icon={icon}
          title={title}
          subtitle={plan === 'free' && subtitle}
          trailing={!isNarrow && <Icon name="checkmark" tone="success" />}
          className="min-h-[60px]"
        />
      ))}
    </Card>
  );
}
