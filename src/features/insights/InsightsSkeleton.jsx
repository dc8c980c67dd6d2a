import { View } from 'react-native';

import { Card, Skeleton } from '@/components';

import { METRICS } from './metrics';

export function InsightsSkeleton() {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {Object.keys(METRICS).map((metric) => (
          <Card key={metric} className="flex-1 gap-3">
            <Skeleton className="w-3/4" />
            <Skeleton className="h-7 w-1/2" />
            <Skeleton />
          </Card>
        ))}
      </View>
      <Card className="gap-4">
        <Skeleton className="w-1/3" />
        <Skeleton className="h-52" />
      </Card>
      <Card className="gap-4">
        <Skeleton className="w-1/4" />
        <Skeleton />
        <Skeleton className="w-2/3" />
      </Card>
    </View>
  );
}
