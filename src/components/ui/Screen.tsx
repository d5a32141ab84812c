import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { CanvasGradient } from './CanvasGradient';

interface ScreenProps {
  children: ReactNode;
  /** True if the content applies the top and side insets itself. The bottom inset is always left to the content. */
  isEdgeToEdge?: boolean;
}

/** The canvas of a screen. Its content ends above the keyboard. */
export function Screen({ children, isEdgeToEdge = false }: ScreenProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.canvas}>
      {!isDark && <CanvasGradient />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, !isEdgeToEdge && { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
}));
