import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** Open rows with a thin divider between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, at) => (
          <Fragment key={row.key}>
            {at > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
