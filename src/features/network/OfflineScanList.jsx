import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, ListRow, Text, useToast } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { formatShortId } from '@/utils/formatShortId';

import { openProfile } from './openProfile';
import { useOfflineScanStore } from './useOfflineScanStore';

const COLLAPSED_ROW_COUNT = 3;

export function OfflineScanList() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { scans, saveScan, removeScan } = useOfflineScanStore();
  const showToast = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleScans = isExpanded ? scans : scans.slice(0, COLLAPSED_ROW_COUNT);

  function removeWithUndo(scan) {
    removeScan(scan.shortId);
    showToast({
      message: t('network.offlineScans.removed'),
      action: { title: t('common.undo'), onPress: () => saveScan(scan) },
    });
  }

  return (
    <Card divided>
      <Text role="heading" aria-level={2} variant="section" className="px-3.5 py-3">
        {t('network.offlineScans.title')}
      </Text>
      {visibleScans.map((scan) => (
        <ListRow
          key={scan.shortId}
          icon={scan.source === 'scan' ? 'qr-code' : 'keypad'}
          title={formatShortId(scan.shortId)}
          subtitle={formatRelativeTime(scan.scannedAt)}
          onPress={() => openProfile(scan.shortId, scan.source)}
          trailing={
            <Text weight="semibold" tone="accent">
              {t('network.offlineScans.open')}
            </Text>
          }
          accessory={
            <IconButton
              variant="plain"
              icon="close"
              label={t('network.offlineScans.remove', { shortId: formatShortId(scan.shortId) })}
              onPress={() => removeWithUndo(scan)}
            />
          }
        />
      ))}
      {visibleScans.length < scans.length && (
        <Button
          variant="text"
          title={t('network.offlineScans.showAll', { total: scans.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
