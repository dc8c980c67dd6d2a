import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, IconCircle, ProgressBar, Text } from '@/components';
import { getLinkTitle } from '@/features/links/getLinkTitle';
import { PlatformIcon } from '@/features/links/PlatformIcon';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

const LOCKED_BAR_WIDTHS = ['100%', '62%', '34%'];

function TopLinkRow({ link, maxTapCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = getLinkTitle(link, t);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${t('insights.counts.taps', { count: link.tapCount })}`}
      className="flex-row items-center gap-3"
    >
      <PlatformIcon platform={link.platform} size={32} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-3">
          <Text numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text weight="bold">{formatNumber(link.tapCount)}</Text>
        </View>
        <ProgressBar value={link.tapCount} max={maxTapCount} />
      </View>
    </View>
  );
}

/** @param {{ links: import('@/api/schema').components['schemas']['TopLink'][] }} props */
export function TopLinksCard({ links }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={2} weight="semibold">
        {t('insights.topLinks.title')}
      </Text>
      {links.length === 0 ? (
        <Text tone="secondary">{t('insights.topLinks.empty')}</Text>
      ) : (
        <View role="list" className="gap-3">
          {links.map((link) => (
            <TopLinkRow key={link.id} link={link} maxTapCount={links[0].tapCount} />
          ))}
        </View>
      )}
    </Card>
  );
}

export function LockedTopLinksCard({ onUnlock }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} weight="semibold">
            {t('insights.topLinks.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('insights.topLinks.locked')}
          </Text>
        </View>
        <Badge icon="lock-closed" tone="accent" label={t('insights.pro')} />
      </View>
      <View aria-hidden className="gap-2">
        {LOCKED_BAR_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3">
            <IconCircle icon="link" tone="neutral" size={28} className="rounded-lg" />
            <View className="flex-1">
              <View className="h-2 rounded-full bg-tint" style={{ width }} />
            </View>
          </View>
        ))}
      </View>
      <Button
        variant="tinted"
        icon="sparkles"
        title={t('insights.topLinks.unlock')}
        disabled={isOffline}
        onPress={onUnlock}
      />
    </Card>
  );
}
