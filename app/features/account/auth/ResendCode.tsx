import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 45;

/** Offers another code, once the one that was just sent has had time to arrive. */
export function ResendCode({ sendCode }: { sendCode: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const resendMutation = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      restartCountdown();
      showToast(t('auth.resent'));
    },
  });

  return (
    <View>
      <Text color="textSecondary" isCentered>
        {t('auth.noMail')}
      </Text>
      <View style={styles.action}>
        {remainingSeconds > 0 ? (
          <Text weight="medium" isCentered>
            {t('auth.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
          </Text>
        ) : (
          <Button
            label={t('auth.resend')}
            variant="text"
            size="small"
            icon="refresh"
            isLoading={resendMutation.isPending}
            onPress={resendMutation.mutate}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
});
