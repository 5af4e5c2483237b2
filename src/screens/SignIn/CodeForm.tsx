import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  type CodeRequest,
} from '../../domain/account/signInCode';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppDispatch } from '../../hooks/useStore';
import { hasErrorCode } from '../../services/api/apiError';
import { requestSignInCode, signIn } from '../../store/account/signInThunks';
import { spacing, typography } from '../../theme/tokens';
import { FormIntro } from './FormIntro';
import { ResendButton } from './ResendButton';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface CodeFormProps {
  request: CodeRequest;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeForm({
  request,
  onChangeEmail,
  onSignedIn,
}: CodeFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const [code, setCode] = useState('');
  const { isBusy, errorMessage, setFormError, submitRequest } = useSubmission();

  function verifyCode(digits: string) {
    if (digits.length < SIGN_IN_CODE_LENGTH) {
      setFormError({ key: 'incompleteCode' });
      return;
    }
    void submitRequest(async () => {
      try {
        await dispatch(signIn(request.email, digits));
      } catch (error) {
        if (hasErrorCode(error, 'code_incorrect')) {
          setCode('');
        }
        throw error;
      }
      onSignedIn();
    });
  }

  function changeCode(input: string) {
    const digits = normalizeSignInCode(input);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setFormError(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(digits);
    }
  }

  function resendCode() {
    void submitRequest(async () => {
      await dispatch(requestSignInCode(request.email));
      setCode('');
    });
  }

  return (
    <>
      <FormIntro
        illustration="mailbox"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email: request.email })}
      />
      <TextField
        label={t('signIn.codeLabel')}
        errorMessage={errorMessage}
        value={code}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[styles.code, !isLargeText && styles.spacedDigits]}
      />
      <Button
        label={t('signIn.verify')}
        isBusy={isBusy}
        onPress={() => verifyCode(code)}
      />
      <View>
        <ResendButton request={request} onPress={resendCode} />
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
    paddingHorizontal: 0,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    textAlign: 'center',
  },
  spacedDigits: { letterSpacing: spacing.sm },
});
