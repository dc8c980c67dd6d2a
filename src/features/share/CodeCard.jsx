import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Avatar, Logo, QrCode, ShortId, Text } from '@/components';
import { ThemeScope, useTheme } from '@/theme';

import { useShareLayout } from './useShareLayout';

const AVATAR_SIZE = 76;

/** The white card with a QR code. `exportRef` is its opaque inner rectangle, which becomes the PNG. */
export function CodeCard({ user, value, label, hint, exportRef }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const { isCompact, codeSize } = useShareLayout();

  return (
    <ThemeScope name="light" className="w-full max-w-[400px] self-center px-2">
      <View
        className={twMerge('rounded-[32px] bg-surface px-3 pb-3', isCompact ? 'pt-3' : 'mt-10')}
        style={{ boxShadow: shadows.floating }}
      >
        {!isCompact && (
          <View className="-mt-10 self-center rounded-[26px] bg-surface p-[5px]">
            <Avatar user={user} size={AVATAR_SIZE} shape="square" />
          </View>
        )}
        <View ref={exportRef} collapsable={false} className="items-center bg-surface py-2">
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
