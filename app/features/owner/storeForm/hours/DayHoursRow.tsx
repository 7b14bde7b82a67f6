import { type ReactElement, type Ref, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Badge } from '../../../../ui/Badge';
import { IconButton } from '../../../../ui/IconButton';
import { ActionSheet, type SheetAction } from '../../../../ui/sheets/ActionSheet';
import { Switch } from '../../../../ui/Switch';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../../ui/theme';
import type { StoreFormValues } from '../storeFormValues';
import { ALL_DAY_PERIOD, EMPTY_PERIOD, parsePeriod, type Period, type Weekday } from './formHours';
import { PeriodRow } from './PeriodRow';

const DEFAULT_PERIODS: Period[] = [{ start: '09:00', end: '18:00' }];
const MAX_PERIOD_COUNT = 4;
const ROW_BUTTON_PROPS = { variant: 'plain', color: 'textSecondary', size: 32 } as const;

interface DayHoursRowProps {
  ref?: Ref<View>;
  control: Control<StoreFormValues>;
  name: `hours.${Weekday}` | `specialHours.${number}.hours`;
  /** The weekday, or the title of the special hours. */
  dayName: string;
  switchText?: string;
  showsClosedBadge: boolean;
  /** The periods that the day gets when it is first switched on. */
  defaultPeriods?: Period[];
  onApplyToAllDays?: (periods: Period[]) => void;
}

export function DayHoursRow({
  ref,
  control,
  name,
  dayName,
  switchText = dayName,
  showsClosedBadge,
  defaultPeriods = DEFAULT_PERIODS,
  onApplyToAllDays,
}: DayHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [periodsBeforeClosing, setPeriodsBeforeClosing] = useState<Period[]>();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: value => value.every(parsePeriod) || t('fieldErrors.hours_invalid') },
  });
  const { value: periods, onChange: setPeriods } = field;
  const isOpen = periods.length > 0;

  function toggleDay(): void {
    setPeriodsBeforeClosing(isOpen ? periods : undefined);
    setPeriods(isOpen ? [] : (periodsBeforeClosing ?? defaultPeriods));
  }

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  function renderPeriodAction(index: number): ReactElement {
    return index === 0 ? (
      <IconButton
        {...ROW_BUTTON_PROPS}
        icon="dots-vertical"
        label={t('storeForm.hours.dayOptions', { weekday: dayName })}
        onPress={openMenu}
      />
    ) : (
      <IconButton
        {...ROW_BUTTON_PROPS}
        icon="close"
        label={t('storeForm.hours.removePeriod', { weekday: dayName, number: index + 1 })}
        onPress={() => setPeriods(periods.filter((_, otherIndex) => otherIndex !== index))}
      />
    );
  }

  const addPeriodAction: SheetAction = {
    icon: 'plus',
    label: t('storeForm.hours.addPeriod'),
    onPress: () => setPeriods([...periods, EMPTY_PERIOD]),
  };
  const menuActions: SheetAction[] = [
    ...(periods.length < MAX_PERIOD_COUNT ? [addPeriodAction] : []),
    { icon: 'hours-24', label: t('storeForm.hours.allDay'), onPress: () => setPeriods([ALL_DAY_PERIOD]) },
  ];
  if (onApplyToAllDays) {
    menuActions.push({
      icon: 'content-copy',
      label: t('storeForm.hours.applyToAll'),
      onPress: () => onApplyToAllDays(periods),
    });
  }

  return (
    <View ref={ref} style={styles.field}>
      <View style={styles.row}>
        <View style={styles.day}>
          <Switch label={switchText} value={isOpen} onChange={toggleDay} />
          <Text weight="medium" color={isOpen ? 'text' : 'textSecondary'} style={styles.dayName}>
            {switchText}
          </Text>
          {!isOpen && showsClosedBadge && <Badge label={t('stores.closed')} style={styles.closedBadge} />}
        </View>
        <View style={styles.periods}>
          {periods.map((period, index) => (
            <PeriodRow
              key={index}
              period={period}
              dayName={dayName}
              index={index}
              showsError={fieldState.invalid}
              action={renderPeriodAction(index)}
              onChange={changedPeriod =>
                setPeriods(periods.map((other, otherIndex) => (otherIndex === index ? changedPeriod : other)))
              }
            />
          ))}
        </View>
      </View>
      {fieldState.error && (
        <Text role="alert" variant="caption" weight="medium" color="error">
          {fieldState.error.message}
        </Text>
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={dayName}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    marginEnd: -spacing.sm,
  },
  day: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_TARGET },
  // Equal widths make every row wrap at the same screen width.
  dayName: { minWidth: 76 },
  closedBadge: { marginStart: 'auto', marginEnd: spacing.sm },
  periods: { flexShrink: 1, gap: spacing.sm },
});
