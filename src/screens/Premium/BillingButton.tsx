import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Button } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUser } from '../../store/account/accountSelectors';
import { runBillingOperation } from '../../store/account/billingOperations';
import {
  selectBillingOperation,
  type BillingOperation,
} from '../../store/account/billingSlice';

interface BillingButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isDisabled'
> {
  operation: BillingOperation;
}

/** Starts `operation`, after a sign-in if necessary. */
export function BillingButton({
  operation,
  isDisabled,
  ...buttonProps
}: BillingButtonProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const runningOperation = useAppSelector(selectBillingOperation);
  const isBusy = runningOperation === operation;

  function startOperation() {
    if (user) {
      void dispatch(runBillingOperation(operation));
    } else {
      navigation.navigate('SignIn', { nextOperation: operation });
    }
  }

  return (
    <Button
      {...buttonProps}
      isBusy={isBusy}
      isDisabled={!isBusy && (isDisabled || runningOperation !== null)}
      onPress={startOperation}
    />
  );
}
