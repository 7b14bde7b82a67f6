import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../../i18n/language';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { findCityById } from '../../common/location/cityLookup';
import { type Preferences, updatePreferences } from '../../common/session/preferencesSlice';
import { OptionRow } from './OptionRow';

const LANGUAGES: Preferences['language'][] = ['ar', 'en'];
const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);

  return (
    <ListGroup title={t('account.preferences')}>
      <ListRow
        icon="map-marker-outline"
        label={t('account.city')}
        value={findCityById(preferences.cityId)?.[preferences.language] ?? t('common.choose')}
        onPress={() => navigation.navigate('CityPicker', { purpose: 'profile' })}
      />
      <OptionRow
        icon="web"
        label={t('account.language')}
        options={LANGUAGES.map(language => ({ value: language, label: LANGUAGE_NAMES[language] }))}
        value={preferences.language}
        onChange={language => dispatch(updatePreferences({ language }))}
      />
      <OptionRow
        icon="weather-night"
        label={t('account.theme')}
        options={THEMES.map(theme => ({ value: theme, label: t(`account.themes.${theme}`) }))}
        value={preferences.theme}
        onChange={theme => dispatch(updatePreferences({ theme }))}
      />
      <ListRow
        icon="play-circle-outline"
        label={t('account.replayTutorial')}
        onPress={() => navigation.navigate('Tutorial')}
      />
    </ListGroup>
  );
}
