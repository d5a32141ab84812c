import { type RefObject, useContext, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

import { FormViewportContext } from './use-form-viewport';

interface FieldState {
  error: string | undefined;
  submitCount: number | undefined;
  isFocused?: boolean;
  /** For a field that grows with its text. */
  height?: number;
}

/** Scrolls the form to a field that has the focus or shows an error. Returns the ref for the field's view. */
export function useFieldScrolling({ error, submitCount, isFocused, height }: FieldState): RefObject<View | null> {
  const viewport = useContext(FormViewportContext);
  const fieldRef = useRef<View>(null);

  const scrollIntoView = useEffectEvent(() => fieldRef.current && viewport?.scrollToField(fieldRef.current));
  useEffect(() => {
    if (isFocused) scrollIntoView();
  }, [isFocused, height, viewport?.height]);
  useEffect(() => {
    if (error !== undefined) scrollIntoView();
  }, [error, submitCount, height]);

  return fieldRef;
}
