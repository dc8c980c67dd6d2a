import { View } from 'react-native';

import { Avatar, Card, CategoryBadge, ShortId, Skeleton, Text } from '@/components';

const AVATAR_SIZE = 96;

/** A person's details beside their photo. `children` are the actions in the footer band. */
export function ProfileCard({ user, children }) {
  return (
    <Card padded={false}>
      <View className="gap-2.5 p-[18px]">
        <View className="flex-row items-start gap-3">
          <View className="flex-1 items-start gap-1.5 pt-1">
            <Text role="heading" variant="title" className="max-w-full">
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
        <Skeleton className="h-24 w-24 rounded-sheet" />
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
