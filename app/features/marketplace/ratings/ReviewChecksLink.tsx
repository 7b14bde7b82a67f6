import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../ui/IconTile';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { spacing } from '../../../ui/theme';

const CHECKS = [
  { name: 'purchase', icon: 'account-outline' },
  { name: 'claim', icon: 'ticket-confirmation-outline' },
  { name: 'screening', icon: 'shield-check-outline' },
] as const;

/** Opens the explanation of what is, and is not, checked about a review. */
export function ReviewChecksLink(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TextLink label={t('ratings.checks.title')} onPress={() => setIsSheetVisible(true)} style={styles.link} />
      <Sheet isVisible={isSheetVisible} title={t('ratings.checks.title')} onClose={() => setIsSheetVisible(false)}>
        {CHECKS.map(({ name, icon }) => (
          <View key={name} style={styles.row}>
            <IconTile icon={icon} />
            <Text style={styles.text}>{t(`ratings.checks.${name}`)}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
