import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequireMember } from '../../common/session/useRequireMember';
import type { RatedListing } from './ratedListing';

export function useOpenRatingForm({ target, name }: RatedListing): (initialStars?: number) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  return function openRatingForm(initialStars) {
    requireMember(t('ratings.signInReason'), () =>
      navigation.navigate('RatingForm', { ...target, targetName: name, initialStars }),
    );
  };
}
