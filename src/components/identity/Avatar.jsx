import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useServices } from '@/hooks/useServices';
import { AVATAR_GRADIENTS, MOTION_DURATION_MS } from '@/theme';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { getInitials } from './getInitials';

function selectGradient(shortId) {
  const checksum = [...shortId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length];
}

/** A decorative photo. The initials underneath show while it loads, fails or does not exist. */
export function Avatar({ user, size = 44, shape = 'circle', className }) {
  const { apiUrl } = useServices();
  const { shortId, displayName, photoUrl } = user;
  const initials = getInitials(displayName ?? '');

  return (
    <View
      aria-hidden
      className={twMerge('items-center justify-center overflow-hidden', className)}
      style={{ width: size, height: size, borderRadius: size * (shape === 'circle' ? 0.5 : 0.28) }}
    >
      <LinearGradient
        colors={selectGradient(shortId ?? '')}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {initials ? (
        <Text
          weight="bold"
          tone="onDark"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} tone="onDark" />
      )}
      {Boolean(photoUrl) && (
        <Image
          accessibilityLabel=""
          source={{ uri: photoUrl.startsWith('/') ? apiUrl + photoUrl : photoUrl }}
          recyclingKey={photoUrl}
          transition={MOTION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Overlapping avatars, each with a ring in the card color. */
export function AvatarStack({ users, size = 32, className }) {
  return (
    <View className={twMerge('flex-row', className)}>
      {users.map((user, index) => (
        <View
          key={user.shortId}
          className={twMerge('rounded-full bg-surface p-0.5', index > 0 && '-ms-2.5')}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}
