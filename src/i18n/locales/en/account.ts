export const account = {
  premium: {
    offerTitle: 'Your kind of surprise',
    offerDetail: 'Still a mystery, more to your taste.',
    activeTitle: "You're Premium",
    filtersTitle: 'Tune the draw',
    filtersDetail: 'Diet, cuisine, price, rating.',
    radiusTitle: 'Choose your walk',
    radiusDetail: 'From {{min}} to {{max}}.',
    historyTitle: 'Keep every find',
    historyDetail: 'Names, photos and hours.',
    waitingVisits_one: 'Your first lunch is waiting.',
    waitingVisits_other: 'Your {{count}} lunches so far are waiting.',
    plan: 'Monthly',
    planDetail: 'Renews until you cancel',
    renewalTerms:
      '{{price}} is charged to your store account each month. Cancel in the store at least 24 hours before it renews.',
    priceLoading: 'Loading the price',
    priceUnavailable: "Couldn't get the price from the store.",
    signIn: 'Sign in',
    signInNote: 'Sign in, then confirm in the store.',
    subscribe: 'Subscribe monthly',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
    manage: 'Manage subscription',
    updatePayment: 'Update payment method',
    signOut: 'Sign out',
    deleteAccount: 'Delete account',
    checkNow: 'Check now',
    retryPurchase: 'Declined? Try again',
    term: {
      renews: 'Your monthly plan\nrenews on {{date}}',
      ends: 'Your monthly plan\nends on {{date}}',
      paid: 'Your monthly plan\npaid until {{date}}',
    },
    status: {
      free: 'Free plan',
      active: 'Premium is active',
      grace: 'Payment past due',
      onHold: 'Premium is paused',
      ended: 'Subscription ended',
      unconfirmed: 'Plan not confirmed',
      pending: 'Purchase pending',
      verifying: 'Confirming your purchase',
    },
    statusMessage: {
      grace:
        "Your last payment didn't go through. Update it in the store to keep Premium.",
      onHold:
        "Your last payment didn't go through. Update it in the store to continue.",
      ended:
        'Your subscription has ended. Your filters and visits are kept for when you come back.',
      unconfirmed:
        "We couldn't confirm your plan. Check your connection and try again.",
      pending:
        'Your purchase is waiting for approval or payment. Premium unlocks as soon as the store confirms it.',
      verifying:
        "The store has your payment. We keep checking while the app is open, and you won't be charged twice.",
    },
    outcome: {
      subscriptionActive: 'Your subscription is active.',
      paymentDue: 'We found your subscription, but a payment is past due.',
      noSubscription: 'We found no active subscription to restore.',
      boundToOtherAccount:
        'This subscription belongs to another Lunchward account. Sign in with the email you subscribed with.',
      invalidReceipt:
        "We couldn't verify this purchase. If you were charged, tap Restore or ask the store for a refund.",
      checkFailed:
        "We couldn't check your subscription. Please try again in a moment.",
      storeFailed: "The store couldn't complete that. Please try again.",
    },
  },
  signIn: {
    emailTitle: "What's your email?",
    emailMessage: "We'll send you a 6-digit code. No password needed.",
    emailLabel: 'Email address',
    sendCode: 'Send code',
    codeTitle: 'Check your inbox',
    codeMessage: 'We sent a code to\n{{email}}',
    codeLabel: '6-digit code',
    verify: 'Continue',
    resend: 'Resend code',
    resendIn: 'Resend code in {{duration}}',
    changeEmail: 'Use another email',
    haveCode: 'I already have a code',
    wait: {
      seconds: '{{seconds}}\u00A0s',
      minutes: '{{minutes}}\u00A0min',
      hours: '{{hours}}\u00A0hours',
    },
    errors: {
      invalidEmail: 'Enter an email address like name@example.com.',
      emailRejected:
        "We couldn't send mail to that address. Check it for typos.",
      incompleteCode: 'Enter all 6 digits.',
      codeIncorrect: "That code isn't right. Check it and try again.",
      codeExpired: 'That code has expired. Send yourself a new one.',
      attemptsExceeded: 'Too many wrong tries. Send yourself a new code.',
      rateLimited: 'Too many tries. Please wait {{duration}}.',
      network: "Couldn't connect. Check your connection and try again.",
      unknown: 'Something went wrong. Please try again.',
    },
  },
};
