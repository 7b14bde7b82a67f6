import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { SpeechFailure } from '../../../services/device/speech/speech';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/sheets/Sheet';
import { EmptyState } from '../../../ui/states/EmptyState';
import { ListeningView } from './ListeningView';

interface VoiceSearchSheetProps {
  onFinalText: (text: string) => void;
  onTypeInstead: () => void;
  onClose: () => void;
}

/** Mount it to start listening. */
export function VoiceSearchSheet({ onFinalText, onTypeInstead, onClose }: VoiceSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<SpeechFailure | null>(null);

  function showFailure(newFailure: SpeechFailure): void {
    setFailure(newFailure);
    AccessibilityInfo.announceForAccessibility(t(`search.voice.failures.${newFailure}.title`));
  }

  const recoveryButtons = (
    <>
      {failure !== 'unavailable' && (
        <Button label={t('common.retry')} icon="microphone" onPress={() => setFailure(null)} />
      )}
      <Button label={t('search.voice.typeInstead')} icon="keyboard-outline" variant="tonal" onPress={onTypeInstead} />
    </>
  );

  return (
    <Sheet isVisible title={t('search.voice.title')} footer={failure && recoveryButtons} onClose={onClose}>
      {failure === null ? (
        <ListeningView onFinalText={onFinalText} onFailure={showFailure} />
      ) : (
        <EmptyState
          illustration="microphone"
          title={t(`search.voice.failures.${failure}.title`)}
          message={t(`search.voice.failures.${failure}.message`)}
          isCompact
        />
      )}
    </Sheet>
  );
}
