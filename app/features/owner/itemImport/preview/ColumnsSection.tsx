import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../../../i18n/language';
import type { Schemas } from '../../../../services/api/apiTypes';
import { ListGroup } from '../../../../ui/ListGroup';
import { ListRow } from '../../../../ui/ListRow';
import { listCurrencyChoices } from '../../itemManagement/currencyLookup';
import { IMPORT_FIELDS, type ImportField, type ItemImport, REQUIRED_FIELDS } from '../itemImport';
import { PreviewHeading } from './PreviewHeading';
import { CostColumnRow, SettingRow } from './SettingRow';
import { useColumnChoices } from './useColumnChoices';
import type { ImportSettings } from './useImportWrites';

type Encoding = Schemas['ImportEncoding'];

const ENCODINGS = [
  { encoding: 'UTF-8', script: 'unicode' },
  { encoding: 'windows-1256', script: 'arabic' },
  { encoding: 'windows-1252', script: 'western' },
  { encoding: 'ISO-8859-6', script: 'arabic' },
  { encoding: 'UTF-16LE', script: 'unicode' },
] as const;

interface ColumnsSectionProps {
  itemImport: ItemImport;
  onChange: (settings: ImportSettings) => void;
  onEncodingChange: (encoding: Encoding) => void;
}

export function ColumnsSection({ itemImport, onChange, onEncodingChange }: ColumnsSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { options, costOptions } = useColumnChoices(itemImport);
  const { mapping, currency, encoding } = itemImport;
  const fields = IMPORT_FIELDS.filter(field => showsAllFields || mapping[field] !== undefined);
  const optionalOptions = [{ value: undefined, label: t('itemImport.notImported') }, ...options];
  const isRequired = (field: ImportField): boolean => REQUIRED_FIELDS.some(requiredField => requiredField === field);

  return (
    <View>
      <PreviewHeading title={t('itemImport.columnsTitle')} hint={t('itemImport.columnsHint')} />
      <ListGroup>
        {fields.map(field => (
          <SettingRow<number | undefined>
            key={field}
            label={t(`itemImport.fields.${field}`)}
            placeholder={t('itemImport.notImported')}
            options={isRequired(field) ? options : optionalOptions}
            value={mapping[field]}
            onChange={index => onChange({ mapping: { ...mapping, [field]: index } })}
          />
        ))}
        {costOptions.map(column => (
          <CostColumnRow key={column.value} column={column} />
        ))}
        {currency !== null && mapping.currency === undefined && (
          <SettingRow
            label={t('itemImport.defaultCurrency')}
            options={listCurrencyChoices([currency]).map(choice => ({
              value: choice.code,
              label: choice[language],
              description: choice.code,
            }))}
            value={currency}
            onChange={code => onChange({ currency: code })}
          />
        )}
        {encoding !== null && <EncodingRow currentEncoding={encoding} onChange={onEncodingChange} />}
        {!showsAllFields && (
          <ListRow
            icon="plus"
            label={t('itemImport.moreFields')}
            trailing={null}
            onPress={() => setShowsAllFields(true)}
          />
        )}
      </ListGroup>
    </View>
  );
}

/** A detected `currentEncoding` can be none of those that the owner can choose. */
function EncodingRow({
  currentEncoding,
  onChange,
}: {
  currentEncoding: string;
  onChange: (encoding: Encoding) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = ENCODINGS.map(({ encoding, script }) => ({
    value: encoding,
    label: t(`itemImport.encodings.${script}`),
    description: encoding,
  }));

  return (
    <SettingRow<Encoding | undefined>
      label={t('itemImport.encoding')}
      placeholder={currentEncoding}
      sheetHint={t('itemImport.encodingHint')}
      options={options}
      value={options.find(({ value }) => value === currentEncoding)?.value}
      onChange={encoding => encoding && onChange(encoding)}
    />
  );
}
