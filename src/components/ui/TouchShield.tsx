import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;

/**
 * Absorbs touches for a moment after it mounts, so that the second tap of a double tap does not press whatever the first
 * one has put under the finger. Give it a `key` that changes with that content.
 */
export function TouchShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} /> : null;
}
