import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, radii } from '../../../ui/theme';
import { MICROPHONE_BUTTON_SIZE, PermissionTooltip } from './PermissionTooltip';
import { useSpeechPermission } from './useSpeechPermission';

interface MicrophoneButtonProps {
  /** Called after a press, once the speech permission is granted. */
  onActivate: () => void;
  /** For a search bar in the `surface` colour. */
  isTinted?: boolean;
}

/** Its tooltip overflows downwards, so the bar that holds it needs a zIndex above the content that follows. */
export function MicrophoneButton({ onActivate, isTinted }: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied, requestPermission } = useSpeechPermission();
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);
  const hideTooltip = useCallback(() => setIsTooltipVisible(false), []);
  useFocusEffect(hideTooltip);

  async function handlePress(): Promise<void> {
    if (isDenied) {
      setIsTooltipVisible(!isTooltipVisible);
    } else if (await requestPermission()) {
      onActivate();
    } else {
      setIsTooltipVisible(true);
    }
  }

  return (
    <View>
      <IconButton
        icon={isDenied ? 'microphone-off' : 'microphone'}
        label={t(isDenied ? 'search.voice.disabled' : 'search.voice.title')}
        color={isDenied ? 'outline' : 'primary'}
        variant="plain"
        size={MICROPHONE_BUTTON_SIZE}
        onPress={handlePress}
        style={!isDenied && [styles.enabled, isTinted && styles.tinted]}
      />
      {isDenied && isTooltipVisible && <PermissionTooltip onClose={hideTooltip} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  enabled: { borderRadius: radii.badge, backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.primaryContainer },
}));
