import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Attachment } from '@/domain/schemas';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { useConfirmRemoval } from './use-confirm-removal';

interface ViewerFrameProps {
  attachment: Attachment;
  /** The content of a pill that floats over the bottom of `children`, so showing it does not resize them. */
  indicator?: ReactNode;
  /** Fills the area under the header, side insets included. */
  backgroundColor?: string;
  children: ReactNode;
}

export function ViewerFrame({ attachment, indicator, backgroundColor, children }: ViewerFrameProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const confirmRemoval = useConfirmRemoval(attachment);
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };
  return (
    <Screen isEdgeToEdge>
      <View style={[styles.header, sideInsets, { marginTop: insets.top }]}>
        <IconButton icon="arrow-back" label={strings.common.back} color="text" onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          aria-level={1}
          variant="cardTitle"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {attachment.fileName}
        </AppText>
        <IconButton icon="delete-outline" label={strings.attachments.removeAttachment} onPress={confirmRemoval} />
      </View>
      <View style={[styles.content, { backgroundColor }]}>
        <View style={[styles.content, sideInsets]}>{children}</View>
      </View>
      {indicator && <View style={[styles.indicator, { bottom: insets.bottom + SPACING.lg }]}>{indicator}</View>}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  title: { flex: 1, textAlign: 'center' },
  content: { flex: 1 },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.popover,
  },
}));
