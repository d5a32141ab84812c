import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { CANVAS_GRADIENTS } from '@/theme/colors';

export function CanvasGradient(): ReactElement {
  const idPrefix = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {CANVAS_GRADIENTS.map(({ color, opacity }, index) => (
          <RadialGradient key={color} id={idPrefix + index}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {CANVAS_GRADIENTS.map(({ color, centerX, centerY, radiusX, radiusY }, index) => (
        <Ellipse
          key={color}
          cx={centerX * 100}
          cy={centerY * 100}
          rx={radiusX * 100}
          ry={radiusY * 100}
          fill={`url(#${idPrefix}${index})`}
        />
      ))}
    </Svg>
  );
}
