import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Illustration } from '../../../ui/states/Illustration';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useShareLink } from '../../../ui/useShareLink';
import { type StepName, useNextStep } from './useNextStep';

const STEP_ILLUSTRATIONS = { hours: 'store', items: 'basket', offer: 'ticket', sharing: 'megaphone' } as const;

/** Renders nothing once no step remains. */
export function NextStepPanel({ store }: { store: Schemas['Store'] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const isTextLarge = useIsTextLarge();
  const nextStep = useNextStep(store);
  if (!nextStep) {
    return null;
  }

  const { name, dismissStep } = nextStep;
  const storeId = store.id;
  const handlers: Record<StepName, () => void> = {
    hours: () => navigation.navigate('StoreForm', { storeId, startsAtHours: true }),
    items: () => navigation.navigate('ManageItems', { storeId }),
    offer: () => navigation.navigate('OfferForm', { storeId }),
    sharing: () => shareLink(store.name, `stores/${storeId}`).then(dismissStep),
  };

  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        <View accessible style={styles.texts}>
          <Text variant="caption" weight="semiBold" color="primary">
            {t('myStores.guidance.heading')}
          </Text>
          <Text variant="subtitle">{t(`myStores.guidance.${name}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`myStores.guidance.${name}.message`)}
          </Text>
        </View>
        {!isTextLarge && <Illustration name={STEP_ILLUSTRATIONS[name]} size={72} />}
      </View>
      <View style={styles.buttons}>
        <Button label={t(`myStores.guidance.${name}.action`)} size="small" onPress={handlers[name]} />
        <Button label={t('myStores.guidance.skip')} size="small" variant="text" onPress={dismissStep} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
