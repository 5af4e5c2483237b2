import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import {
  recordCodeRequest,
  requestSignInCode,
} from '../../store/account/signInThunks';
import { FormIntro } from './FormIntro';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface EmailFormProps {
  initialEmail: string;
  onCodeRequested: () => void;
}

export function EmailForm({ initialEmail, onCodeRequested }: EmailFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [input, setInput] = useState(initialEmail);
  const { isBusy, formError, errorMessage, setFormError, submitRequest } =
    useSubmission();
  const email = input.trim();

  function sendCode() {
    if (email === '') {
      setFormError({ key: 'invalidEmail' });
      return;
    }
    void submitRequest(async () => {
      await dispatch(requestSignInCode(email));
      onCodeRequested();
    });
  }

  function enterEarlierCode() {
    dispatch(recordCodeRequest(email, formError?.retryAfterS ?? 0));
    onCodeRequested();
  }

  return (
    <>
      <FormIntro
        illustration="key"
        title={t('signIn.emailTitle')}
        message={t('signIn.emailMessage')}
      />
      <TextField
        label={t('signIn.emailLabel')}
        errorMessage={errorMessage}
        value={input}
        onChangeText={text => {
          setFormError(null);
          setInput(text);
        }}
        onSubmitEditing={sendCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
      <Button label={t('signIn.sendCode')} isBusy={isBusy} onPress={sendCode} />
      {formError?.key === 'rateLimited' && (
        <Button
          variant="link"
          label={t('signIn.haveCode')}
          onPress={enterEarlierCode}
        />
      )}
    </>
  );
}
