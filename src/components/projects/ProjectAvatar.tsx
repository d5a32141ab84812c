import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/use-theme';
import { withOpacity } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { getProjectColor, PROJECT_TINT_OPACITY } from '@/theme/themes';

const SIZES = { large: 42, small: 28 };

const COMPANY_PREFIX = /^(株式|有限|合同)会社/;

/** Skips a company prefix, and leading brackets and symbols as in 【至急】, unless the name has nothing else. */
function getInitial(name: string): string {
  const [initial = ''] = /[\p{L}\p{N}]/u.exec(name.replace(COMPANY_PREFIX, '')) ?? [...name];
  return initial.toUpperCase();
}

interface ProjectAvatarProps {
  projectId: string;
  name: string;
  size: keyof typeof SIZES;
}

export function ProjectAvatar({ projectId, name, size }: ProjectAvatarProps): ReactElement {
  const color = getProjectColor(useTheme(), projectId);
  const discStyle = {
    width: SIZES[size],
    height: SIZES[size],
    backgroundColor: withOpacity(color, PROJECT_TINT_OPACITY),
  };
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      <AppText variant={size === 'large' ? 'cardTitle' : 'tab'} style={{ color }}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
