import { useWindowDimensions } from 'react-native';

const ROOM_FOR_TWO_COLUMNS = 290;

/** True when text is so large for this screen that things side by side should stack. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
