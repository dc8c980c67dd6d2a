import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Avatar, Card, CategoryBadge, ShortId, Skeleton, Text } from '@/components';
import { useIsNarrow } from '@/hooks/useIsNarrow';

const AVATAR_SIZE = 96;
const MAX_LARGE_NAME_LENGTH = 22;
// The window width that details beside the photo need at the default text size.
const MIN_ROW_LAYOUT_WIDTH = 280;

/** A person's details beside their photo. `children` are the actions in the footer band. */
export function ProfileCard({ user, children }) {
  const isRow = !useIsNarrow(MIN_ROW_LAYOUT_WIDTH);
  const nameVariant = user.displayName.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title';

  return (
    <Card padded={false}>
      <View className="gap-2.5 p-[18px]">
        <View className={twMerge('gap-3', isRow ? 'flex-row' : 'flex-col-reverse')}>
          <View className={twMerge('items-start gap-1.5 pt-1', isRow && 'flex-1')}>
            <Text role="heading" variant={nameVariant} className="max-w-full">
              {user.displayName}
            </Text>
            <CategoryBadge category={user.category} />
            <ShortId shortId={user.shortId} className="-my-2" />
          </View>
          <Avatar user={user} size={AVATAR_SIZE} shape="square" />
        </View>
        {Boolean(user.bio) && <Text>{user.bio}</Text>}
      </View>
      {children && <View className="gap-2.5 bg-surface-muted px-3.5 py-3">{children}</View>}
    </Card>
  );
}

export function ProfileCardSkeleton() {
  return (
    <Card className="gap-3 p-[18px]">
      <View className="flex-row gap-3">
        <View className="flex-1 justify-center gap-3">
          <Skeleton className="h-5 w-3/4" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-4 w-1/2" />
        </View>
        <Skeleton className="h-24 w-24 rounded-3xl" />
      </View>
      <Skeleton />
      <Skeleton className="w-2/3" />
      <View className="flex-row gap-2 pt-3">
        <Skeleton className="h-[46px] flex-1 rounded-full" />
        <Skeleton className="h-[46px] flex-1 rounded-full" />
      </View>
    </Card>
  );
}
