import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/tokens';
import { MaxFontScaleContext } from '../../ui/use-layout-scale';

const DESIGN_WIDTH = 390;

interface ArtworkProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Lays out a decorative picture at one fixed width, and scales it down to fit `width` and `height`. */
export function Artwork({ width, height, children }: ArtworkProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(height);
  const scale = Math.min(1, width / DESIGN_WIDTH, height / contentHeight);
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, { transform: [{ scale }] }]}
      >
        <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  content: { width: DESIGN_WIDTH, gap: SPACING.md, paddingHorizontal: 22, paddingVertical: SPACING.xl },
});
