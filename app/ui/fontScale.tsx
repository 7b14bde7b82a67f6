import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from './theme';

export const MAX_FONT_SCALE = 2;
export const LIMITED_FONT_SCALE = 1.3;

const MAX_FONT_GROWTH = typography.body.fontSize * (MAX_FONT_SCALE - 1);

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** As in the phone's own apps, a heading grows by no more points than body text does. */
export function useMaxFontScale(fontSize: number): number {
  return Math.min(useContext(MaxFontScaleContext), 1 + MAX_FONT_GROWTH / fontSize);
}

/** For the text of a bar, or over a map or a picture, which at full scale would cover the content. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** True where text needs the width of any artwork or control beside it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
