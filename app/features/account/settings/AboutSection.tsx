import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { useSuggestStore } from '../../common/filters/useSuggestStore';
import { useOpenLegalPage } from '../auth/useOpenLegalPage';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const suggestStore = useSuggestStore();

  return (
    <ListGroup title={t('account.about')}>
      <ListRow icon="map-marker-plus-outline" label={t('suggestions.addStore')} onPress={suggestStore} />
      <ListRow
        icon="message-text-outline"
        label={t('feedback.title')}
        onPress={() => navigation.navigate('Feedback')}
      />
      <ListRow icon="file-document-outline" label={t('auth.terms')} onPress={() => openLegalPage('terms')} />
      <ListRow icon="shield-check-outline" label={t('auth.privacy')} onPress={() => openLegalPage('privacy')} />
    </ListGroup>
  );
}
