import { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton, Screen, ScreenHeader, Text } from '@/components';
import { useColors } from '@/theme';

import { ScanNotice } from './ScanNotice';
import { useProfileScanner } from './useProfileScanner';
import { ViewfinderFrame } from './ViewfinderFrame';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** The camera with its controls. It stays dark without `hasPermission`. */
export function Viewfinder({ hasPermission, isPaused, onMountError, onTypeId }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { scrim } = useColors();
  const isFocused = useIsFocused();
  const { notice, handleScan } = useProfileScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Darkens the image behind the header and the labels, which are white.
  const scrimColors = [scrim, 'transparent', 'transparent', scrim];

  return (
    <Screen
      background="camera"
      offlineMessage={t('scan.offline')}
      backdrop={
        // Unmounting releases the camera and the torch while another screen is open.
        hasPermission &&
        isFocused && (
          <>
            <CameraView
              barcodeScannerSettings={SCANNER_SETTINGS}
              enableTorch={isTorchOn}
              onBarcodeScanned={(result) => !isPaused && handleScan(result)}
              onMountError={onMountError}
              style={StyleSheet.absoluteFill}
            />
            <LinearGradient
              colors={scrimColors}
              locations={[0.08, 0.26, 0.52, 0.66]}
              style={StyleSheet.absoluteFill}
            />
          </>
        )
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
    >
      <View className="grow items-center justify-center gap-5 pt-8">
        <ViewfinderFrame size={Math.min(width * 0.69, height * 0.36)} />
        <Text variant="section" weight="regular" tone="onDark" align="center">
          {t('scan.hint')}
        </Text>
        <View className="min-h-11 max-w-full">{notice && <ScanNotice notice={notice} />}</View>
      </View>
      <Button
        variant="onDark"
        size="large"
        icon="keypad"
        title={t('scan.typeId')}
        onPress={onTypeId}
      />
    </Screen>
  );
}
