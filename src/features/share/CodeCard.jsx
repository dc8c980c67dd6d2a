import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Logo, QrCode, ShortId, Text } from '@/components';
import { ThemeScope, useTheme } from '@/theme';

const AVATAR_SIZE = 76;
const MIN_CODE_SIZE = 220;
const MAX_CODE_SIZE = 320;
// The space that everything else on the screen takes, at the default text size.
const RESERVED_WIDTH = 72;
const RESERVED_HEIGHT = 488;

function useCodeSize() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableSize = Math.min(width - RESERVED_WIDTH, height - top - bottom - RESERVED_HEIGHT);
  return Math.floor(Math.min(Math.max(availableSize, MIN_CODE_SIZE), MAX_CODE_SIZE));
}

/** The white card with a QR code. `exportRef` is its opaque inner rectangle, which becomes the PNG. */
export function CodeCard({ user, value, label, hint, exportRef }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const codeSize = useCodeSize();

  return (
    <ThemeScope name="light" className="w-full max-w-[400px] self-center px-2 pt-10">
      <View className="rounded-[32px] bg-surface px-3 pb-3" style={{ boxShadow: shadows.floating }}>
        <View className="-mt-10 self-center rounded-[26px] bg-surface p-[5px]">
          <Avatar user={user} size={AVATAR_SIZE} shape="square" />
        </View>
        <View ref={exportRef} collapsable={false} className="items-center bg-surface pb-3 pt-1.5">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            align="center"
            className="max-w-full px-2"
          >
            {user.displayName}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t(`categories.${user.category}`)}
          </Text>
          <QrCode value={value} size={codeSize} label={label} />
          <ShortId shortId={user.shortId} size="large" copyable={false} />
          <View className="flex-row items-center gap-1.5 px-2 pt-1">
            <Logo size={16} />
            <Text variant="caption" tone="secondary" className="shrink">
              {hint}
            </Text>
          </View>
        </View>
      </View>
    </ThemeScope>
  );
}
