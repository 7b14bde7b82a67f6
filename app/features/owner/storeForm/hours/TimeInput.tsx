import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InputFrame } from '../../../../ui/forms/InputFrame';
import { TextInput } from '../../../../ui/forms/TextInput';
import { MIN_TOUCH_TARGET } from '../../../../ui/theme';
import { parseTime } from './parseTime';

/** Leaves room for a weekday and two inputs in one row of a 320-point screen. */
const WINDOW_WIDTH_RATIO = 1 / 6;
const MAX_WIDTH = 100;

interface TimeInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  hasError: boolean;
  onChange: (text: string) => void;
}

/** Rewrites a valid time as HH:MM when it loses focus. */
export function TimeInput({ label, value, hasError, onChange }: TimeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth * WINDOW_WIDTH_RATIO * fontScale, MAX_WIDTH);

  function handleBlur(): void {
    setIsFocused(false);
    const time = parseTime(value);
    if (time !== null && time !== value) {
      onChange(time);
    }
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError} style={[styles.frame, { width }]}>
      <TextInput
        aria-label={label}
        value={value}
        placeholder="--:--"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
