import { createContext, type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

/** The visible part of a scrolling form. The keyboard reduces it. */
interface FormViewport {
  height: number;
  scrollToField: (field: View) => void;
}

/** Null for a field that is not in a scrolling form. */
export const FormViewportContext = createContext<FormViewport | null>(null);

interface FormScrolling {
  viewport: FormViewport;
  /** For the view that holds the fields, at the top of the scrolled content. */
  contentRef: RefObject<View | null>;
  /** For the scroll view. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** iOS does not keep a focused input in view when the keyboard shrinks its scroll view, so the fields scroll it themselves. */
export function useFormViewport(scrollToOffset: (offset: number) => void): FormScrolling {
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState(Infinity);

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, top, _width, fieldHeight) =>
      scrollToOffset(Math.max(0, top + fieldHeight + SPACING.xs - height)),
    );
  }

  return {
    viewport: { height, scrollToField },
    contentRef,
    handleLayout: (event) => setHeight(event.nativeEvent.layout.height),
  };
}
