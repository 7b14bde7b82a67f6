import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Chip } from '../../../ui/Chip';
import { spacing } from '../../../ui/theme';
import { showErrorToast } from '../../../ui/toast';
import { LINK_FIELDS } from '../stores/linkFields';

export function StoreLinks({ store }: { store: Schemas['Store'] }): ReactElement | null {
  const { t } = useTranslation();
  const chips = LINK_FIELDS.flatMap(({ name, icon }) => {
    const url = store[name];
    return url === null ? (
      []
    ) : (
      <Chip
        key={name}
        label={t(`stores.${name}`)}
        icon={icon}
        iconColor="primary"
        onPress={() => Linking.openURL(url).catch(showErrorToast)}
      />
    );
  });

  return chips.length > 0 ? <View style={styles.links}>{chips}</View> : null;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
