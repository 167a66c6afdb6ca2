import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen';

interface MessageScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** Takes the place of a screen that cannot be shown. */
export function MessageScreen(props: MessageScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <ScreenScrollView>
        <EmptyState illustration="signpost" {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
