import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { useDictionary } from '@/hooks/use-app-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

/** In a shorter window the illustration would leave too little height for the rows below it. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

/** The chart's empty text, shown above the unscheduled tasks while none has dates. */
export function NoDatesNotice(): ReactElement {
  const strings = useDictionary();
  const { height } = useWindowLayout();
  const hasIllustration = height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <Card style={styles.card}>
      {hasIllustration && <Illustration icon="event" />}
      <AppText role="heading" aria-level={2} variant={hasIllustration ? 'cardTitle' : 'tab'} style={styles.title}>
        {strings.gantt.emptyTitle}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  title: { textAlign: 'center' },
});
