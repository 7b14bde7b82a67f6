import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTextLarge } from '../../../../ui/fontScale';
import { Icon } from '../../../../ui/Icon';
import { PressableScale } from '../../../../ui/PressableScale';
import type { SelectionProps, SelectOption } from '../../../../ui/selection';
import { OptionSheet } from '../../../../ui/sheets/OptionSheet';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../../ui/theme';
import { useIsNarrowLayout } from '../../../../ui/useIsNarrowLayout';

interface SettingRowProps<Value> extends SelectionProps<Value> {
  label: string;
  /** Shown while `value` is none of `options`. */
  placeholder?: string;
  sheetHint?: string;
}

function LabelledRow({ label, hint, children }: { label: string; hint?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.row, !isTextLarge && styles.horizontalRow]}>
      <View style={!isTextLarge && styles.label}>
        <Text variant="label" color={hint ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="labelSmall" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={!isTextLarge && styles.control}>{children}</View>
    </View>
  );
}

export function SettingRow<Value>({
  label,
  placeholder,
  sheetHint,
  ...selection
}: SettingRowProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const option = selection.options.find(({ value }) => value === selection.value);
  const valueLabel = option?.label ?? placeholder;

  return (
    <LabelledRow label={label}>
      <PressableScale
        aria-label={`${label}: ${valueLabel}`}
        hitSlop={spacing.xs}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.box, styles.select]}
      >
        {option?.leading}
        <Text
          weight="medium"
          color={selection.value === undefined ? 'textSecondary' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel}
        </Text>
        <View style={styles.sample}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
            {!isNarrow && option?.description}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </PressableScale>
      <OptionSheet
        {...selection}
        isVisible={isSheetVisible}
        title={label}
        footer={sheetHint !== undefined && <Text color="textSecondary">{sheetHint}</Text>}
        onClose={() => setIsSheetVisible(false)}
      />
    </LabelledRow>
  );
}

export function CostColumnRow({ column }: { column: SelectOption<number> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <LabelledRow label={t('itemImport.costColumn')} hint={t('itemImport.costColumnHint')}>
      <View style={[styles.box, styles.excluded]}>
        {column.leading}
        <Text color="textSecondary" numberOfLines={1} style={styles.label}>
          {column.label}
        </Text>
        <Icon name="eye-off-outline" color="textSecondary" />
      </View>
    </LabelledRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: spacing.sm, minHeight: 52, paddingVertical: spacing.xs },
  horizontalRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  control: { flex: 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  select: { backgroundColor: colors.inputBackground },
  excluded: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  value: { flexShrink: 1 },
  sample: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
}));
