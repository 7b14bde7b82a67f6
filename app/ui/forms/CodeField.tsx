import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { extractDigits } from '../../i18n/digits';
import { createThemedStyles } from '../theme';
import { CodeCells } from './CodeCells';
import { Field, type FieldProps } from './Field';
import { TextInput } from './TextInput';

interface CodeFieldProps extends FieldProps {
  digitCount: number;
  value: string;
  /** Receives Western digits only, whatever was typed or pasted. */
  onChange: (code: string) => void;
  autoFocus?: boolean;
}

export function CodeField({ digitCount, value, onChange, autoFocus, ...fieldProps }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...fieldProps}>
      <View>
        <CodeCells
          code={value}
          digitCount={digitCount}
          activeIndex={isFocused ? value.length : undefined}
          hasError={fieldProps.errorMessage !== undefined}
        />
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={text => onChange(extractDigits(text).slice(0, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, color: colors.transparent, opacity: 0.02 },
}));
