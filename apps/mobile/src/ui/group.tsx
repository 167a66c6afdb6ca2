import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from './tokens';
import { useTheme } from './use-theme';

export function Separator(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

/** A rounded surface with a separator between its children. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.group, overflow: 'hidden' },
  separator: { height: 1 },
});
