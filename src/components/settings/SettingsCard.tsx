import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

const ICON_DISC_SIZE = 32;

interface SettingsCardProps {
  icon: IconName;
  title: string;
  /** Each child is one row. */
  children: ReactNode;
  /** Set if the rows are radio buttons. */
  role?: 'radiogroup';
}

export function SettingsCard({ icon, title, children, role }: SettingsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.iconDisc}>
          <Icon name={icon} color="accent" />
        </View>
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View role={role} aria-label={role && title}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.divider}>{child}</View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  iconDisc: {
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1 },
  divider: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
}));
