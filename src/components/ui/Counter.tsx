import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CounterProps {
  value: string;
  label: string;
  isLarge?: boolean;
  isAlert?: boolean;
  onPress?: () => void;
}

export function Counter({ value, label, isLarge = false, isAlert = false, onPress }: CounterProps): ReactElement {
  const content = (
    <>
      <AppText variant={isLarge ? 'counter' : 'smallCounter'} color={isAlert ? 'danger' : 'text'} numberOfLines={1}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" isScaleLimited numberOfLines={1}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.counter}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.counter}>
      {content}
    </View>
  );
}

export function CounterRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxxl },
  counter: { minWidth: TOUCH_TARGET_SIZE },
});
