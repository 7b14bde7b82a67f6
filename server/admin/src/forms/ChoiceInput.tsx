import { FormControl, FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { useInput, useTranslate } from 'react-admin';

interface ChoiceInputProps {
  source: string;
  label: string;
  /** The first value is the default. */
  values: string[];
  /** The message key of a value's label is `<labelPrefix>.<value>`. */
  labelPrefix: string;
}

export function ChoiceInput({ source, label, values, labelPrefix }: ChoiceInputProps): ReactElement {
  const translate = useTranslate();
  const { field } = useInput({ source, defaultValue: values[0] });

  return (
    <FormControl component="fieldset">
      <FormLabel component="legend" focused={false} sx={{ mb: 0 }}>
        {translate(label)}
      </FormLabel>
      <RadioGroup row {...field}>
        {values.map(value => (
          <FormControlLabel
            key={value}
            value={value}
            control={<Radio />}
            label={translate(`${labelPrefix}.${value}`)}
          />
        ))}
      </RadioGroup>
    </FormControl>
  );
}
