import { MenuItem, TextField } from '@mui/material';
import type { ReactElement } from 'react';

export interface SelectFieldProps {
  label?: string;
  /** For a field whose label is elsewhere on the page. */
  accessibleName?: string;
  value: string;
  options: { value: string; label: string }[];
  onChange: (value: string) => void;
}

export function SelectField({ label, accessibleName, value, options, onChange }: SelectFieldProps): ReactElement {
  return (
    <TextField
      select
      label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      slotProps={{
        select: { displayEmpty: true, sx: { color: value === '' ? 'text.secondary' : undefined } },
        htmlInput: { 'aria-label': accessibleName },
      }}
    >
      {options.map(option => (
        <MenuItem key={option.value} value={option.value}>
          {option.label}
        </MenuItem>
      ))}
    </TextField>
  );
}
