import { useWindowDimensions } from 'react-native';

import { getWindowLayout, type WindowLayout } from '@/theme/window-layout';

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return getWindowLayout(width, height, fontScale);
}
