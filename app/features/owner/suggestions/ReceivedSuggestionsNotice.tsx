import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePagedApiQuery } from '../../../services/api/queries';
import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';

/** Renders nothing unless a suggestion awaits the owner. */
export function ReceivedSuggestionsNotice({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: suggestions } = usePagedApiQuery('/me/received-suggestions', {});
  if (!suggestions?.length) {
    return null;
  }

  return (
    <Notice
      icon="pencil-outline"
      message={t('suggestions.received.notice')}
      action={
        <TextLink label={t('suggestions.received.review')} onPress={() => navigation.navigate('ReceivedSuggestions')} />
      }
      style={style}
    />
  );
}
