import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { hasCodeExpired } from '../../domain/account/signInCode';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { selectCodeRequest } from '../../store/account/accountSelectors';
import { resumeBillingOperation } from '../../store/account/billingOperations';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const codeRequest = useAppSelector(selectCodeRequest);
  const [step, setStep] = useState<'email' | 'code'>(() =>
    codeRequest && !hasCodeExpired(codeRequest, Date.now()) ? 'code' : 'email',
  );

  function completeSignIn() {
    // A user who left during the request does not expect a purchase sheet.
    if (navigation.isFocused()) {
      navigation.goBack();
      void dispatch(resumeBillingOperation(route.params.nextOperation));
    }
  }

  return (
    <Screen edges={['bottom']}>
      {step === 'code' && codeRequest ? (
        <CodeForm
          request={codeRequest}
          onChangeEmail={() => setStep('email')}
          onSignedIn={completeSignIn}
        />
      ) : (
        <EmailForm
          initialEmail={codeRequest?.email ?? ''}
          onCodeRequested={() => setStep('code')}
        />
      )}
    </Screen>
  );
}
