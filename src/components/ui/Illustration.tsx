import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Rect } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { withOpacity } from '@/theme/colors';
import { ICON_SIZE, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';

export type IllustrationSubject = 'plan' | 'file';

const PLAN_BARS = [
  { status: 'completed', x: 80, y: 52, width: 34 },
  { status: 'inProgress', x: 104, y: 74, width: 46 },
  { status: 'notStarted', x: 136, y: 96, width: 42 },
] as const;

/** A small Gantt chart on a card. */
function PlanDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={22} y={12} width={164} height={110} rx={8} fill={colors.accentTint} transform="rotate(-6 104 67)" />
      <Rect x={18} y={14} width={172} height={112} rx={8} fill={colors.elevated} stroke={colors.divider} />
      <G fill={colors.border}>
        <Rect x={30} y={34} width={30} height={6} rx={3} fill={colors.strongBorder} />
        <Rect x={36} y={56} width={24} height={6} rx={3} />
        <Rect x={36} y={78} width={18} height={6} rx={3} />
        <Rect x={36} y={100} width={22} height={6} rx={3} />
      </G>
      <Line x1={70} y1={14} x2={70} y2={126} stroke={colors.divider} />
      <Line x1={124} y1={22} x2={124} y2={126} stroke={colors.accent} strokeWidth={1.5} />
      <Circle cx={124} cy={23} r={3.5} fill={colors.accent} />
      <Rect x={80} y={34} width={98} height={6} rx={3} fill={colors.action} />
      {PLAN_BARS.map(({ status, ...frame }) => (
        <Rect
          key={status}
          {...frame}
          height={14}
          rx={4}
          fill={withOpacity(colors[status], 0.3)}
          stroke={colors[status]}
        />
      ))}
    </>
  );
}

/** A page with a picture and lines of text. */
function FileDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={34} y={16} width={96} height={112} rx={8} fill={colors.accentTint} transform="rotate(-8 82 72)" />
      <Rect x={88} y={6} width={100} height={122} rx={8} fill={colors.elevated} stroke={colors.divider} />
      <Rect x={100} y={18} width={76} height={48} rx={4} fill={colors.accentTint} />
      <Circle cx={160} cy={32} r={5} fill={colors.elevated} />
      <Polygon points="106,60 124,34 138,52 146,44 160,60" fill={colors.accent} />
      <G fill={colors.border}>
        <Rect x={100} y={78} width={48} height={6} rx={3} fill={colors.strongBorder} />
        <Rect x={100} y={92} width={68} height={6} rx={3} />
        <Rect x={100} y={106} width={54} height={6} rx={3} />
      </G>
    </>
  );
}

/** A drawing with `icon` on a disc at its corner. */
export function Illustration({
  subject = 'plan',
  icon,
}: {
  subject?: IllustrationSubject;
  icon: IconName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={208} height={140} viewBox="0 0 208 140">
        {subject === 'plan' ? <PlanDrawing /> : <FileDrawing />}
      </Svg>
      <View style={styles.disc}>
        <Icon name={icon} size={ICON_SIZE.lg} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
