import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsRtl } from '../../i18n/language';
import { Text } from '../Text';
import { createThemedStyles, radii } from '../theme';

interface CodeCellsProps {
  code: string;
  digitCount: number;
  /** The cell that the next digit fills. */
  activeIndex?: number;
  hasError?: boolean;
}

/** Shows a code with one cell for each digit, from left to right in both languages. */
export function CodeCells({ code, digitCount, activeIndex, hasError }: CodeCellsProps): ReactElement {
  const styles = useStyles();
  const isRtl = useIsRtl();

  return (
    <View aria-hidden style={[styles.row, isRtl && styles.reversedRow]}>
      {Array.from({ length: digitCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index < code.length && styles.filledCell,
            index === activeIndex && styles.activeCell,
            hasError && styles.invalidCell,
          ]}
        >
          <Text variant="headline" color="primary" allowFontScaling={false} style={styles.digit}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 6 },
  reversedRow: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  filledCell: { backgroundColor: colors.primaryContainer },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  digit: { fontSize: 30, lineHeight: 44 },
}));
