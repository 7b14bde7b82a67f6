import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLanguage } from '../../../i18n/language';
import type { RecognitionOptions } from '../../../services/device/speech/speech';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { PulsingMicrophone } from './PulsingMicrophone';
import { Waveform } from './Waveform';

const EXAMPLE_NAMES = ['bread', 'dentist', 'translator'] as const;
const SILENT_WAVEFORM_SCALE = 0.35;

type ListeningViewProps = Pick<RecognitionOptions, 'onFinalText' | 'onFailure'>;

/** The microphone records for as long as this is mounted. */
export function ListeningView({ onFinalText, onFailure }: ListeningViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speech } = useServices();
  const [partialText, setPartialText] = useState('');
  const audioLevel = useSharedValue(0);
  const waveformStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: SILENT_WAVEFORM_SCALE + audioLevel.get() }] }));
  const examples = EXAMPLE_NAMES.map(name => t(`search.voice.examples.${name}`));
  const reportFinalText = useEffectEvent(onFinalText);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(
    () =>
      speech.startRecognition({
        language,
        onAudioLevel: level => audioLevel.set(withTiming(level, { duration: 100 })),
        onPartialText: setPartialText,
        onFinalText: text => reportFinalText(text),
        onFailure: failure => reportFailure(failure),
      }),
    [speech, language, audioLevel],
  );

  return (
    <>
      <PulsingMicrophone />
      <View>
        <Text weight="medium" color="primary" isCentered>
          {t('search.voice.listening')}
        </Text>
        <Text variant="headline" color={partialText ? 'text' : 'textSecondary'} numberOfLines={3} isCentered>
          {partialText || t('search.voice.prompt')}
        </Text>
      </View>
      <Animated.View style={waveformStyle}>
        <Waveform />
      </Animated.View>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('search.voice.examplesTitle')}
      </Text>
      <View style={styles.examples}>
        {examples.map(example => (
          <Chip key={example} label={example} onPress={() => onFinalText(example)} />
        ))}
      </View>
      <Button
        label={t('search.voice.searchNow')}
        icon="magnify"
        isDisabled={partialText === ''}
        onPress={() => onFinalText(partialText)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
