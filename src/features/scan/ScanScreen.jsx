import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader, useErrorToast } from '@/components';
import { AddByIdSheet } from '@/features/network/AddByIdSheet';

import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

function CameraUnavailable({ onTypeId, ...emptyStateProps }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader leading="close" title={t('scan.title')} />}>
      <EmptyState
        icon="camera"
        secondaryAction={{ title: t('scan.typeId'), icon: 'keypad', onPress: onTypeId }}
        {...emptyStateProps}
      />
    </Screen>
  );
}

function ScanContent({ isPaused, onTypeId }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const permission = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);

  if (permission && !permission.granted) {
    return (
      <CameraUnavailable
        title={t('scan.deniedTitle')}
        message={t('scan.deniedMessage')}
        action={{
          title: t('common.openSettings'),
          onPress: () => Linking.openSettings().catch(showErrorToast),
        }}
        onTypeId={onTypeId}
      />
    );
  }
  if (hasMountError) {
    return (
      <CameraUnavailable
        tone="warning"
        title={t('scan.failedTitle')}
        message={t('scan.failedMessage')}
        action={{ title: t('common.retry'), onPress: () => setHasMountError(false) }}
        onTypeId={onTypeId}
      />
    );
  }
  return (
    <Viewfinder
      hasPermission={permission !== null}
      isPaused={isPaused}
      onMountError={() => setHasMountError(true)}
      onTypeId={onTypeId}
    />
  );
}

export function ScanScreen() {
  const [isIdSheetOpen, setIsIdSheetOpen] = useState(false);

  return (
    <>
      <ScanContent isPaused={isIdSheetOpen} onTypeId={() => setIsIdSheetOpen(true)} />
      <AddByIdSheet visible={isIdSheetOpen} onClose={() => setIsIdSheetOpen(false)} />
    </>
  );
}
