import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Screen, ScreenHeader, Text } from '@/components';

import { ScanNotice } from './ScanNotice';
import { useProfileScanner } from './useProfileScanner';
import { ViewfinderMask } from './ViewfinderMask';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** The camera with its controls. It stays dark without `hasPermission`. */
export function Viewfinder({ hasPermission, isPaused, onMountError, onTypeId }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { notice, handleScan } = useProfileScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Screen
      scroll={false}
      background="camera"
      offlineMessage={t('scan.offline')}
      backdrop={
        <>
          {/* Unmounting releases the camera and the torch while another screen is open. */}
          {hasPermission && isFocused && (
            <CameraView
              barcodeScannerSettings={SCANNER_SETTINGS}
              enableTorch={isTorchOn}
              onBarcodeScanned={(result) => !isPaused && handleScan(result)}
              onMountError={onMountError}
              style={StyleSheet.absoluteFill}
            />
          )}
          <ViewfinderMask>
            <Text
              variant="section"
              weight="regular"
              tone="onDark"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t('scan.hint')}
            </Text>
            {notice && <ScanNotice notice={notice} />}
          </ViewfinderMask>
        </>
      }
      header={
        <ScreenHeader
          onDark
          leading="close"
          title={t('scan.title')}
          actions={
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'primary' : 'overlay'}
              label={t('scan.torch')}
              selected={isTorchOn}
              disabled={!hasPermission}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      }
      footer={
        <Button
          variant="onDark"
          size="large"
          icon="keypad"
          title={t('scan.typeId')}
          onPress={onTypeId}
        />
      }
    />
  );
}
