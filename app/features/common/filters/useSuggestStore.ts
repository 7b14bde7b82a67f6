import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../session/useRequireMember';

/** Returns the function that opens "Add a missing place", after a sign-in for a visitor. */
export function useSuggestStore(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  return () => requireMember(t('suggestions.addStoreReason'), () => navigation.navigate('SuggestStore'));
}
