import { View } from 'react-native';
import { Bone, Skeleton } from '../ui/skeleton';

/** In the shape of a Result. */
export function ProductSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3">
        <Bone className="h-14 w-14 rounded-control" />
        <View className="flex-1 gap-2">
          <Bone className="h-5 w-4/5 rounded-full" />
          <Bone className="h-3.5 w-1/2 rounded-full" />
        </View>
      </View>
      <Bone className="h-40 rounded-banner" />
      <Bone className="mt-2 h-4 w-1/4 rounded-full" />
      <Bone className="h-8 rounded-control" />
      <Bone className="h-8 rounded-control" />
    </Skeleton>
  );
}
