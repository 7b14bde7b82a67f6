import SearchOutlined from '@mui/icons-material/SearchOutlined';
import { InputAdornment, ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { FilterLiveForm, TextInput, useListContext, useTranslate } from 'react-admin';

export interface FilterTabsProps {
  source: string;
  values: string[];
  /** The message key of a value's label is `<labelPrefix>.<value>`. */
  labelPrefix: string;
  /** The label of the first tab, which leaves `source` unset. */
  defaultLabelKey?: string;
}

export function FilterTabs({
  source,
  values,
  labelPrefix,
  defaultLabelKey = 'list.all',
}: FilterTabsProps): ReactElement {
  const translate = useTranslate();
  const { filterValues, setFilters } = useListContext();

  return (
    <ToggleButtonGroup
      exclusive
      color="primary"
      value={filterValues[source] ?? ''}
      onChange={(_event, value) => setFilters({ ...filterValues, [source]: value ?? filterValues[source] })}
      sx={{
        width: { xs: 1, sm: 'auto' },
        bgcolor: 'background.paper',
        button: { flexGrow: 1, height: 48, px: { xs: 1, sm: 2 }, lineHeight: 1.2 },
      }}
    >
      <ToggleButton value="">{translate(defaultLabelKey)}</ToggleButton>
      {values.map(value => (
        <ToggleButton key={value} value={value}>
          {translate(`${labelPrefix}.${value}`)}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}

export function SearchField({ placeholder }: { placeholder: string }): ReactElement {
  return (
    <FilterLiveForm>
      <TextInput
        source="q"
        type="search"
        label={false}
        helperText={false}
        placeholder={placeholder}
        slotProps={{
          htmlInput: { 'aria-label': placeholder, maxLength: 200 },
          input: {
            sx: { bgcolor: 'background.paper', fieldset: { borderColor: 'divider' }, input: { unicodeBidi: 'normal' } },
            startAdornment: (
              <InputAdornment position="start">
                <SearchOutlined />
              </InputAdornment>
            ),
          },
        }}
      />
    </FilterLiveForm>
  );
}
