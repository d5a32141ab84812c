import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

const DISC_SIZE = 36;

function HelpRow({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.disc}>
        <Icon name={icon} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText variant="strongBody">{title}</AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
    </View>
  );
}

/** Fills the preview until there is a task to show. */
export function OutlineHelp(): ReactElement {
  const { outline } = useDictionary();
  return (
    <View>
      <HelpRow icon="format-list-bulleted" title={outline.noteHelpTitle} message={outline.noteHelp} />
      <HelpRow icon="grid-on" title={outline.sheetHelpTitle} message={outline.sheetHelp} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: SPACING.xxs },
}));
