import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../../ui/IconTile';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing, tones } from '../../../ui/theme';
import { Coin } from '../../owner/wallet/Coin';

const CONSEQUENCES = [
  { key: 'profile', icon: 'account-outline' },
  { key: 'stores', icon: 'storefront-outline' },
  { key: 'activity', icon: 'star-outline' },
] as const;

interface DeletionConsequencesProps {
  coinBalance: number;
  /** `null` while it is unknown. */
  customerClaimCount: number | null;
}

export function DeletionConsequences({ coinBalance, customerClaimCount }: DeletionConsequencesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      {coinBalance > 0 && (
        <View accessible style={[styles.row, styles.coinWarning]}>
          <Coin size={40} />
          <View style={styles.text}>
            <Text variant="subtitle" color="warning">
              {t('accountData.coinWarning', { count: coinBalance })}
            </Text>
            <Text color="warning">{t('accountData.noRefund')}</Text>
          </View>
        </View>
      )}
      {customerClaimCount !== null && customerClaimCount > 0 && (
        <Notice
          icon="ticket-confirmation-outline"
          message={t('claims.invalidationWarning.count', { count: customerClaimCount })}
        />
      )}
      <ListGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <View key={key} accessible style={styles.row}>
            <IconTile icon={icon} tone="error" />
            <View style={styles.text}>
              <Text variant="label">{t(`accountData.consequences.${key}.title`)}</Text>
              <Text color="textSecondary">{t(`accountData.consequences.${key}.details`)}</Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  coinWarning: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors[tones.warning.background],
  },
}));
