import { create as createQrSymbol } from 'qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { palettes } from '@/theme';

const QUIET_ZONE_MODULE_COUNT = 4;
const ERROR_CORRECTION_LEVEL = 'M';

/** Dark on opaque white in both themes. `size` includes the quiet zone. */
export function QrCode({ value, size, label }) {
  const moduleCount = useMemo(
    () => createQrSymbol(value, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules.size,
    [value],
  );

  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label}>
      <QrCodeSvg
        value={value}
        size={size}
        ecl={ERROR_CORRECTION_LEVEL}
        quietZone={(size / moduleCount) * QUIET_ZONE_MODULE_COUNT}
        color={palettes.light.text}
        backgroundColor={palettes.light.surface}
      />
    </View>
  );
}
