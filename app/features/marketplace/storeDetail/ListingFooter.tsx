import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import { useRequireMember } from '../../common/session/useRequireMember';
import { OPENSTREETMAP_CREDIT } from '../stores/SourceCredit';
import { LIMITED_FONT_SCALE } from '../../../ui/fontScale';

const LICENSE_URL = 'https://www.openstreetmap.org/copyright';

/** How to correct a store's details, and where they came from. */
export function ListingFooter({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  const hasCredit = store.source === 'openstreetmap';

  function suggestEdit(): void {
    requireMember(t('suggestions.suggestEditReason'), () => navigation.navigate('SuggestEdit', { storeId: store.id }));
  }

  return (
    <View style={[styles.footer, !hasCredit && styles.centered]}>
      {store.allowedActions.includes('suggestEdit') && (
        <PressableScale aria-label={t('suggestions.suggestEdit')} onPress={suggestEdit} style={styles.link}>
          <Icon name="pencil-outline" size={18} color="primary" />
          <Text variant="label" color="primary">
            {t('suggestions.suggestEdit')}
          </Text>
        </PressableScale>
      )}
      {hasCredit && (
        <PressableScale
          role="link"
          onPress={() => Linking.openURL(LICENSE_URL).catch(showErrorToast)}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {OPENSTREETMAP_CREDIT}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  centered: { justifyContent: 'center' },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_TARGET },
});
