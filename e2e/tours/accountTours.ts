import { createEmail, type Preview } from '../support/preview';
import type { Tour } from './types';

/** Makes requests for `path` fail until the returned function is called. */
async function failRequests({ page }: Preview, path: string) {
  const pattern = `**${path}`;
  await page.route(pattern, route => route.fulfill({ status: 502 }));
  return () => page.unroute(pattern);
}

const tourSignIn: Tour = async (preview, inspectState) => {
  const { common, home, premium, signIn } = preview.text;
  await preview.launchToHome({ isOffline: true });
  await preview.pressButton(home.getPremium);
  await inspectState('premium-no-price', premium.priceUnavailable);
  await preview.setPanelSwitch('Offline', false);
  await preview.pressButton(common.tryAgain);
  await inspectState('premium-signed-out', premium.planDetail);

  await preview.pressButton(premium.signIn);
  await preview.pressButton(signIn.sendCode);
  await inspectState('sign-in-email', signIn.errors.invalidEmail);
  const code = await preview.requestCode(createEmail());
  const allowSignIn = await failRequests(preview, '/auth/verify');
  await preview.enterCode(code);
  await inspectState('sign-in-code', signIn.errors.network);
  await allowSignIn();

  const allowEntitlement = await failRequests(preview, '/entitlement');
  await preview.pressButton(signIn.verify);
  await inspectState('premium-unconfirmed', premium.statusMessage.unconfirmed);
  await allowEntitlement();
  await preview.pressButton(premium.restore);
  await inspectState('premium-no-restore', premium.outcome.noSubscription);
};

const tourSubscription: Tour = async (preview, inspectState) => {
  const { premium } = preview.text;
  await preview.launchToHome();
  await preview.signIn();
  await preview.pressButton('Ask to Buy');
  await inspectState('premium-pending', premium.statusMessage.pending);

  const allowVerification = await failRequests(preview, '/billing/verify');
  await preview.pressPanelButton('Approve pending purchase');
  await inspectState('premium-verifying', premium.statusMessage.verifying);
  await allowVerification();

  await preview.pressPanelButton('Active');
  await inspectState('premium-active', premium.historyDetail);
  await preview.pressPanelButton('Past due');
  await inspectState('premium-past-due', premium.statusMessage.grace);
  await preview.pressPanelButton('On hold');
  await inspectState('premium-on-hold', premium.statusMessage.onHold);
  await preview.pressPanelButton('Ended');
  await inspectState('premium-ended', premium.statusMessage.ended);
};

export const accountTours = {
  'the account: sign-in': tourSignIn,
  'the account: subscription': tourSubscription,
};
