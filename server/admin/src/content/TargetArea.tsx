import type { ReactElement, ReactNode } from 'react';
import { NumberInput, TextInput, useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { RowNote } from '../lists/ListRow.tsx';

export function TargetAreaInputs(): ReactElement {
  return (
    <>
      <TextInput source="areaCenter" label="advertising.areaCenter" helperText="advertising.areaCenterHint" />
      <NumberInput source="areaRadiusKm" label="advertising.areaRadiusKm" helperText={false} min={1} />
    </>
  );
}

/** Renders nothing for an entry that is shown everywhere. */
export function TargetAreaNote({ entry }: { entry: Schemas['AdminBanner' | 'AdminNewsPost'] }): ReactNode {
  const translate = useTranslate();
  const { areaCenter, areaRadiusKm } = entry;
  return (
    <RowNote
      labelKey="advertising.area"
      text={areaCenter && translate('advertising.areaSummary', { areaCenter, areaRadiusKm })}
    />
  );
}
