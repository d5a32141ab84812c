import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration, type IllustrationSubject } from './Illustration';

const MAX_TEXT_WIDTH = 360;

export interface EmptyStateProps {
  subject?: IllustrationSubject;
  icon: IconName;
  title: string;
  message?: string;
  /** 1 if the screen has no other title. */
  headingLevel?: 1 | 2;
  /** The height that something covers at the bottom. */
  bottomInset?: number;
  /** Buttons, the primary one first. */
  children?: ReactNode;
}

/** Fills its parent. It is also the layout of full-screen errors. */
export function EmptyState({
  subject,
  icon,
  title,
  message,
  headingLevel = 2,
  bottomInset = 0,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isShort && styles.shortContent,
        { paddingBottom: SPACING.xl + bottomInset },
      ]}
    >
      {!isKeyboardVisible && <Illustration subject={subject} icon={icon} />}
      <View style={styles.details}>
        <AppText role="heading" aria-level={headingLevel} variant="cardTitle" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" style={styles.text}>
            {message}
          </AppText>
        )}
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  shortContent: { flexDirection: 'row' },
  details: { flexShrink: 1, maxWidth: MAX_TEXT_WIDTH, gap: SPACING.sm },
  text: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm, marginTop: SPACING.md },
});
