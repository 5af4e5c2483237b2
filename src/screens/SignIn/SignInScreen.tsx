import { useState } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { CodeForm } from './CodeForm';
import { EmailForm, type SentCode } from './EmailForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const [emailInput, setEmailInput] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  return (
    <Screen edges={['bottom']}>
      {sentCode ? (
        <CodeForm
          sentCode={sentCode}
          onChangeEmail={() => setSentCode(null)}
          onSignedIn={() => navigation.isFocused() && navigation.goBack()}
        />
      ) : (
        <EmailForm
          input={emailInput}
          onChangeInput={setEmailInput}
          onCodeSent={setSentCode}
        />
      )}
    </Screen>
  );
}
