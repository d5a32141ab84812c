import { createContext, type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';

import { clamp } from '@/domain/numbers';
import { SPACING } from '@/theme/metrics';

/** The visible part of a scrolling form. The keyboard reduces it. */
interface FormViewport {
  height: number;
  /** Scrolls by the smallest distance that shows `field`, or its end if it is taller than the viewport. */
  scrollToField: (field: View) => void;
}

/** Null for a field that is not in a scrolling form. */
export const FormViewportContext = createContext<FormViewport | null>(null);

interface FormScrolling {
  viewport: FormViewport;
  /** For the view that holds the fields, at the top of the scrolled content. */
  contentRef: RefObject<View | null>;
  scrollViewProps: {
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    scrollEventThrottle: number;
  };
}

/** iOS does not keep a focused input in view when the keyboard shrinks its scroll view, so the fields scroll it themselves. */
export function useFormViewport(scrollToOffset: (offset: number) => void): FormScrolling {
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [height, setHeight] = useState(Infinity);

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) => {
      const minOffset = top + fieldHeight + SPACING.xs - height;
      const nextOffset = clamp(scrollOffsetRef.current, minOffset, Math.max(top, minOffset));
      if (nextOffset !== scrollOffsetRef.current) scrollToOffset(nextOffset);
    });
  }

  return {
    viewport: { height, scrollToField },
    contentRef,
    scrollViewProps: {
      onLayout: (event) => setHeight(event.nativeEvent.layout.height),
      onScroll: (event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
    },
  };
}
