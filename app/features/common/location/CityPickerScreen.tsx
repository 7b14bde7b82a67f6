import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useLanguage } from '../../../i18n/language';
import type { StackScreenProps } from '../../../navigation/routes';
import { SearchField } from '../../../ui/forms/SearchField';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { City } from './cityLookup';
import { getCountryNames } from './citySearch';
import { LocationBanner } from './LocationBanner';
import { OriginOptionRow } from './OriginOptionRow';
import { useCitySections } from './useCitySections';
import { useCitySelection } from './useCitySelection';

export function CityPickerScreen({ route }: StackScreenProps<'CityPicker'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const sections = useCitySections(searchText);
  const { selectedCityId, isDeviceSelected, isLocating, hasLocatingFailed, selectCity, selectDevice } =
    useCitySelection(purpose);

  function renderCity(city: City): ReactElement {
    const isSelected = city.id === selectedCityId;
    return (
      <OriginOptionRow
        icon="city-variant-outline"
        tone={isSelected ? 'primary' : 'neutral'}
        label={city[language]}
        details={[getCountryNames(city)[language], language === 'ar' ? city.en : city.ar]}
        isSelected={isSelected}
        onPress={() => selectCity(city)}
      />
    );
  }

  const deviceOption = (
    <>
      <OriginOptionRow
        icon="crosshairs-gps"
        tone="primary"
        label={t('location.useMyLocation')}
        details={[t('location.useMyLocationHint')]}
        isSelected={isDeviceSelected}
        isLoading={isLocating}
        onPress={selectDevice}
      />
      {hasLocatingFailed && <LocationBanner />}
    </>
  );

  return (
    <Screen title={t(purpose === 'browse' ? 'location.chooseCity' : 'location.yourCity')}>
      <SearchField
        placeholder={t('location.searchCities')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.field}
      />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
        <SectionList
          sections={sections}
          keyExtractor={city => city.id}
          renderItem={({ item }) => renderCity(item)}
          renderSectionHeader={({ section }) =>
            section.title ? (
              <Text role="heading" variant="label" color="textSecondary" style={styles.sectionTitle}>
                {section.title}
              </Text>
            ) : null
          }
          ListHeaderComponent={searchText === '' ? deviceOption : null}
          ListEmptyComponent={
            <EmptyState
              illustration="map"
              title={t('location.noCitiesTitle')}
              message={t('location.noCitiesMessage')}
              isCompact
            />
          }
          initialNumToRender={16}
          stickySectionHeadersEnabled={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  body: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionTitle: { marginTop: spacing.md },
});
