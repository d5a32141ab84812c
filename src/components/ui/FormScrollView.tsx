import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { FormViewportContext, useFormViewport } from '@/hooks/use-form-viewport';

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the focused TextField in view, and passes the first tap to a control while the keyboard is open. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { viewport, contentRef, scrollViewProps } = useFormViewport((y) => scrollViewRef.current?.scrollTo({ y }));
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FormViewportContext value={viewport}>{children}</FormViewportContext>
      </View>
    </ScrollView>
  );
}
