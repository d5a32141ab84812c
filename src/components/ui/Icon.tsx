import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE } from '@/theme/metrics';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ name, size = ICON_SIZE.md, color = 'secondaryText' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
