import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InputFrame } from '../../../ui/forms/InputFrame';
import { TextInput } from '../../../ui/forms/TextInput';
import { MIN_TOUCH_TARGET } from '../../../ui/theme';
import { parseTime } from './parseTime';

const INPUT_WIDTH = 62;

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
  const width = INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5);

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
