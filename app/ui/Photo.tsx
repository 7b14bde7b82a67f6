import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '../services/services';
import { LimitedFontScale } from './fontScale';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme';

interface PhotoProps {
  url: string | null | undefined;
  /** Shown when there is no photo, while it loads and when it fails to load. */
  placeholderIcon?: IconName;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

export function Photo({ url, placeholderIcon = 'image-outline', style, children }: PhotoProps): ReactElement {
  const styles = useStyles();
  const { CachedImage } = useServices();

  return (
    <View style={[styles.frame, style]}>
      <Icon name={placeholderIcon} size={26} color="outline" />
      {url ? <CachedImage url={url} resizeMode="cover" /> : null}
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
}));
