import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { createThemedStyles, radii, useTheme } from './theme';

/** The light margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

interface QrCodeProps {
  text: string;
  label: string;
  /** The side of one module. A whole number keeps the edges sharp. */
  moduleSize: number;
}

function buildPathData(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

/** Dark on white in both colour schemes, because not every scanner reads an inverted code. */
export function QrCode({ text, label, moduleSize }: QrCodeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_WIDTH }), [text]);

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size * moduleSize} height={size * moduleSize} viewBox={`0 0 ${size} ${size}`}>
        <Path d={buildPathData(data)} fill={colors.inverseSurface} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { alignSelf: 'center', borderRadius: radii.control, backgroundColor: colors.onInverseSurface },
}));
