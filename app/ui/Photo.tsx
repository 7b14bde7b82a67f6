import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '../services/api/connectivity';
import { useServices } from '../services/services';
import { LimitedFontScale } from './fontScale';
import { Icon, type IconName } from './Icon';
import { FILL_PHOTO_STYLE, StarTile } from './StarTile';
import { createThemedStyles } from './theme';

/** Sizes the tile's icon when `style` has no numeric `height` or `minHeight`. */
const DEFAULT_TILE_SIZE = 110;

interface PhotoProps {
  /** `undefined` while it is not known whether there is a photo. */
  url: string | null | undefined;
  /** Shown when there is no photo, while it loads and when it fails to load. */
  placeholderIcon?: IconName;
  /** Covers `placeholderIcon` when there is no photo and when it fails to load. The default is a `StarTile`. */
  fallback?: ReactNode;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

export function Photo({ url, placeholderIcon = 'image-outline', fallback, style, children }: PhotoProps): ReactElement {
  const styles = useStyles();
  const { CachedImage } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  // A new key loads a failed image once more, as soon as there is a connection.
  const attemptKey = hasFailed && isOnline ? 'retry' : 'initial';
  const { minHeight, height = minHeight } = StyleSheet.flatten(style) ?? {};
  const tileSize = typeof height === 'number' ? height : DEFAULT_TILE_SIZE;

  return (
    <View style={[styles.frame, style]}>
      <Icon name={placeholderIcon} size={26} color="outline" />
      {(url === null || hasFailed) &&
        (fallback ?? <StarTile icon={placeholderIcon} size={tileSize} style={FILL_PHOTO_STYLE} />)}
      {url ? <CachedImage key={attemptKey} url={url} resizeMode="cover" onError={() => setHasFailed(true)} /> : null}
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
