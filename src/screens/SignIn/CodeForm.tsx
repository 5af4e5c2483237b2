import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/account/credentials';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { signIn } from '../../store/account/sessionThunks';
import { syncAccount } from '../../store/account/subscriptionThunks';
import { spacing, typography } from '../../theme/tokens';
import type { SentCode } from './EmailForm';
import { FormIntro } from './FormIntro';
import { TextField } from './TextField';
import { useCountdown } from './useCountdown';
import { useSubmission } from './useSubmission';

interface CodeFormProps {
  sentCode: SentCode;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeForm({
  sentCode: { email, resendAfterS },
  onChangeEmail,
  onSignedIn,
}: CodeFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const { remainingS, restartCountdown } = useCountdown(resendAfterS);
  const { isBusy, errorMessage, setErrorMessage, submitRequest } =
    useSubmission();

  function verifyCode(digits: string) {
    if (digits.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('signIn.errors.incompleteCode'));
      return;
    }
    void submitRequest(async () => {
      await dispatch(signIn(email, digits));
      await dispatch(syncAccount());
      onSignedIn();
    });
  }

  function changeCode(input: string) {
    const digits = normalizeSignInCode(input);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(digits);
    }
  }

  function resendCode() {
    void submitRequest(async () => {
      restartCountdown((await api.requestSignInCode(email)).resendAfterS);
      setCode('');
    });
  }

  return (
    <>
      <FormIntro
        illustration="mailbox"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email })}
      />
      <TextField
        label={t('signIn.codeLabel')}
        errorMessage={errorMessage}
        value={code}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
      />
      <Button
        label={t('signIn.verify')}
        isBusy={isBusy}
        onPress={() => verifyCode(code)}
      />
      <View>
        <Button
          variant="link"
          label={
            remainingS > 0
              ? t('signIn.resendIn', { seconds: remainingS })
              : t('signIn.resend')
          }
          isDisabled={remainingS > 0}
          onPress={resendCode}
        />
        <Button
          variant="link"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
