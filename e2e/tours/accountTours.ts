import { createEmail } from '../support/preview';
import type { Tour } from './types';

const tourAccount: Tour = async (preview, inspectState) => {
  const { home, premium, signIn } = preview.text;
  await preview.launchToHome();
  await preview.pressButton(home.getPremium);
  await inspectState('premium-signed-out', premium.signInNote);

  await preview.pressButton(premium.signIn);
  await preview.pressButton(signIn.sendCode);
  await inspectState('sign-in-email', signIn.errors.invalidEmail);
  const code = await preview.requestCode(createEmail());
  await preview.enterCode(code.slice(0, 4));
  await inspectState('sign-in-code', signIn.codeTitle);
  await preview.page.route('**/entitlement', route =>
    route.fulfill({ status: 502 }),
  );
  await preview.enterCode(code);
  await inspectState('premium-unconfirmed', premium.statusMessage.unconfirmed);
  await preview.page.unrouteAll();
  await preview.pressButton(premium.restore);
  await inspectState('premium-offer', premium.subscribe);
  await preview.pressButton(premium.restore);
  await inspectState('premium-no-restore', premium.outcome.noSubscription);

  await preview.pressButton(premium.subscribe);
  await preview.pressButton('Ask to Buy');
  await inspectState('premium-pending', premium.outcome.pending);
  await preview.pressPanelButton('Approve pending purchase');
  await inspectState('premium-active', premium.activeDetail);
  await preview.pressPanelButton('Past due');
  await inspectState('premium-past-due', premium.status.grace);
  await preview.pressPanelButton('Ended');
  await inspectState('premium-ended', premium.statusMessage.ended);
};

export const accountTours = {
  'the account': tourAccount,
};
