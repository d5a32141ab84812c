import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';

interface FooterButtonsProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** The primary button is at the right and about twice as wide. */
export function FooterButtons({ primary, secondary }: FooterButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <Button {...secondary} style={styles.secondary} />}
      <Button variant="primary" {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { minWidth: '33%' },
  primary: { flex: 1 },
});
