import { Easing, FadeIn, FadeOut } from 'react-native-reanimated';

import { DURATION, EASE_OUT_CURVE } from '@/theme/metrics';

const EASE_OUT = Easing.bezier(...EASE_OUT_CURVE);

/** Reanimated skips these animations while the system's Reduce Motion setting is on. */
export const FADE_IN = FadeIn.duration(DURATION.overlayEnter).easing(EASE_OUT);
export const FADE_OUT = FadeOut.duration(DURATION.fast).easing(EASE_OUT);
export const FAST_TIMING = { duration: DURATION.fast, easing: EASE_OUT };
