export const common = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    tryAgain: 'Try again',
    unlock: 'Unlock with Premium',
  },
  format: {
    free: 'Free',
    listSeparator: ', ',
    minutes: '{{minutes}}\u00A0min',
    today: 'Today',
    yesterday: 'Yesterday',
  },
  screens: {
    About: 'About',
    Filters: 'Filters',
    History: 'History',
    Home: 'Home',
    Licenses: 'Open source',
    Navigate: 'Navigate',
    Premium: 'Premium',
    Settings: 'Settings',
    SignIn: 'Sign in',
    BlockedPlaces: 'Blocked places',
  },
  settings: {
    premiumTitle: 'Lunchward Premium',
    premiumDetail: 'Filters and History',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    units: 'Distance units',
    unitNames: { m: 'Metres', km: 'Kilometres', mi: 'Feet & miles' },
    haptics: 'Haptic feedback on turns',
    hapticsDetail: 'Left and right feel different.',
    aboutDetail: 'Data sources, terms and privacy',
    clearData: 'Clear visit data',
    clearDataDetail: 'Visits are on this phone and in its backup.',
    blockedCount_one: '{{count}} place is never drawn',
    blockedCount_other: '{{count}} places are never drawn',
    noneBlocked: 'None so far',
    reportProblem: 'Report a problem',
    reportProblemDetail: 'Share an error log with no places or locations',
  },
  about: {
    version: 'Version {{version}}',
    dataTitle: 'Where the data comes from',
    dataDetail:
      "Places, photos and routes come from Google Maps. Open status and details are external data and may be wrong, so we can't guarantee that a place is open or suits you.",
    walkingTitle: 'Eyes on the street',
    privacyTitle: 'Your lunches stay with you',
    privacyDetail:
      'Visits are stored on this phone, and in its iCloud or Google backup if you use one. They never reach us. Your location goes through our server to Google only to find places and routes, and we keep none of it.',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    licenses: 'Open-source credits',
    artworkCredit:
      "Illustrations are Microsoft's Fluent Emoji (MIT). Icons are Font Awesome Free by Fonticons, Inc. (CC BY 4.0).",
    licensesIntro:
      'Lunchward is built with these open-source packages. Tap one to read its licence.',
  },
  dialogs: {
    giveUp: {
      title: 'Give up this lunch?',
      message: "You won't find out where it was.",
      confirmLabel: 'Give up',
      cancelLabel: 'Keep walking',
    },
    clearData: {
      title: 'Clear visit data?',
      message:
        "Your visits, loved and blocked places, start point, search areas and saved photos are deleted from this phone. A walk in progress continues. This can't be undone.",
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
    },
    deleteAccount: {
      title: 'Delete your account?',
      message:
        "Your email and account are erased for good. Visits stay on this phone. This doesn't cancel a subscription: cancel it in the store to stop being charged.",
      confirmLabel: 'Delete account',
      cancelLabel: 'Cancel',
    },
    rejectPlace: {
      title: "Can't eat here?",
      message:
        "We'll remove this visit, skip the place for today and draw another nearby.",
      confirmLabel: 'Draw again',
      cancelLabel: 'Stay here',
    },
  },
  notices: {
    undo: 'Undo',
    accountDeleted: 'Your account was deleted.',
    accountDeletionFailed: "Couldn't delete your account. Please try again.",
    loadFailed: "Some saved data couldn't be read. Nothing was erased.",
    openFailed: "Couldn't open that on this phone.",
    saveFailed:
      "Couldn't save on this phone. Free up space or restart the app.",
    sessionExpired: 'You were signed out. Sign in again to use Premium.',
    visitDataCleared: 'Visit data cleared.',
    walkExpired: 'Your last walk was over 3 hours old, so we ended it.',
    accountDeletionUnconfirmed:
      "We couldn't confirm the deletion. Check your connection and try again.",
    signInRequired: 'Sign in again to use your account on this phone.',
    visitDeleted_one: 'Visit deleted.',
    visitDeleted_other: '{{count}} visits deleted.',
    placeUnblocked_one: 'Place unblocked.',
    placeUnblocked_other: '{{count}} places unblocked.',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Your visits are safe. If this keeps happening, please tell us.',
    endWalk: 'End the walk',
    closeLunch: 'Close the last lunch',
  },
};
