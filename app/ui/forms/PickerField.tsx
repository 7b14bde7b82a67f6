import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

interface PickerFieldProps extends FieldProps {
  /** Absent while nothing is selected. */
  valueLabel?: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, such as in a sheet or a date picker. */
export function PickerField({ valueLabel, leading, onPress, ...fieldProps }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <PressableScale aria-label={fieldProps.label} aria-valuetext={valueLabel} onPress={openPicker}>
        <InputFrame hasError={fieldProps.errorMessage !== undefined}>
          {leading}
          <Text color={valueLabel ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
            {valueLabel ?? t('common.choose')}
          </Text>
          <Icon name="chevron-down" />
        </InputFrame>
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 15 },
});
