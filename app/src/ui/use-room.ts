import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.4;
const ROOMY_WIDTH = 360;

/** How much the device's setting enlarges text. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

/** A small phone, or large text. It goes by the width, as a keyboard can change the height. */
export const useIsCramped = (): boolean => useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;

export const useHasLargeText = (): boolean => useTextScale() >= LARGE_TEXT_SCALE;
