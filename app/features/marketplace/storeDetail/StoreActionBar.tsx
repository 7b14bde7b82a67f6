import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import type { RatedListing } from '../ratings/ratedListing';
import { useOpenRatingForm } from '../ratings/useOpenRatingForm';
import { useStoreContact } from './useStoreContact';

export function StoreActionBar({ store, listing }: { store: Schemas['Store']; listing: RatedListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = store.allowedActions.includes('edit');
  const openRatingForm = useOpenRatingForm(listing);
  const { location, phone } = useStoreContact(store);

  if (canEdit) {
    return (
      <Button
        label={t('common.edit')}
        icon="pencil-outline"
        onPress={() => navigation.navigate('StoreForm', { storeId: store.id })}
      />
    );
  }
  return (
    <View style={styles.row}>
      {location && (
        <Button
          label={t('common.directions')}
          icon="directions"
          onPress={location.showDirections}
          style={[styles.button, styles.mainButton]}
        />
      )}
      {phone && (
        <Button
          label={t('storeDetail.call')}
          icon="phone-outline"
          variant="neutral"
          onPress={phone.startCall}
          style={styles.button}
        />
      )}
      <Button
        label={t('ratings.rate')}
        icon="star-outline"
        variant="neutral"
        onPress={openRatingForm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
  mainButton: { flexGrow: 2.5 },
});
