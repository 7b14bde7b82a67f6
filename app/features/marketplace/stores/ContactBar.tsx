import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import type { IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout, useIsExtraNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { type ContactableStore, useStoreContact } from './useStoreContact';

const MAX_LABELLED_ACTION_COUNT = 3;
const BUTTON_HEIGHT = 52;

interface BarAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ContactBarProps {
  store: ContactableStore;
  /** Named in the WhatsApp message. An item's page has directions in its store card, so its bar has none. */
  itemTitle?: string;
  lastAction?: BarAction;
}

/** Directions, WhatsApp and a call, as far as the store offers them. The first is the main button. */
export function ContactBar({ store, itemTitle, lastAction }: ContactBarProps): ReactElement {
  const { t } = useTranslation();
  const { location: storeLocation, whatsapp, phone } = useStoreContact(store, itemTitle);
  const location = itemTitle === undefined ? storeLocation : null;
  const isNarrow = useIsNarrowLayout();
  const isExtraNarrow = useIsExtraNarrowLayout();
  const whatsappLabel = t(location ? 'stores.whatsapp' : 'storeDetail.askOnWhatsapp');

  const possibleActions: (BarAction | null)[] = [
    location && { label: t('common.directions'), icon: 'directions', onPress: location.showDirections },
    whatsapp && { label: whatsappLabel, icon: 'whatsapp', onPress: whatsapp.startChat },
    phone && { label: t('storeDetail.call'), icon: 'phone-outline', onPress: phone.startCall },
    lastAction ?? null,
  ];
  const actions = possibleActions.filter(action => action !== null);
  const [mainAction, ...otherActions] = actions;
  const usesIconButtons = isNarrow || actions.length > MAX_LABELLED_ACTION_COUNT;

  return (
    <View style={styles.row}>
      {mainAction && (
        <Button
          {...mainAction}
          icon={isExtraNarrow ? undefined : mainAction.icon}
          style={[styles.button, styles.mainButton]}
        />
      )}
      {otherActions.map(action =>
        usesIconButtons ? (
          <IconButton
            key={action.icon}
            {...action}
            size={BUTTON_HEIGHT}
            style={[styles.iconButton, isNarrow && styles.narrowIconButton]}
          />
        ) : (
          <Button key={action.icon} {...action} variant="neutral" style={styles.button} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
  mainButton: { flexGrow: 2.5, flexShrink: 1 },
  iconButton: { borderRadius: radii.control },
  narrowIconButton: { width: MIN_TOUCH_TARGET },
});
