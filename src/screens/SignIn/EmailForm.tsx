import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { parseEmail } from '../../domain/account/credentials';
import { useServices } from '../../hooks/useServices';
import { FormIntro } from './FormIntro';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

export interface SentCode {
  email: string;
  resendAfterS: number;
}

interface EmailFormProps {
  input: string;
  onChangeInput: (input: string) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({
  input,
  onChangeInput,
  onCodeSent,
}: EmailFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { isBusy, errorMessage, setErrorMessage, submitRequest } =
    useSubmission();

  function sendCode() {
    const email = parseEmail(input);
    if (!email) {
      setErrorMessage(t('signIn.errors.invalidEmail'));
      return;
    }
    void submitRequest(async () => {
      const { resendAfterS } = await api.requestSignInCode(email);
      onCodeSent({ email, resendAfterS });
    });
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
          setErrorMessage(null);
          onChangeInput(text);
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
    </>
  );
}
