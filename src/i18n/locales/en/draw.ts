export const draw = {
  onboarding: {
    title: 'Stop choosing.\nStart walking.',
    pickTitle: 'We pick somewhere open',
    pickDetail: 'Nearby, and not where you just ate.',
    followTitle: 'You follow the arrow',
    followDetail: 'It stays a secret until you arrive.',
    locationUse:
      'Used to find places and guide you there, only while the app is open.',
  },
  location: {
    allow: 'Allow location',
    openSettings: 'Open Settings',
    checkAgain: 'Check again',
    walkPaused: 'Your walk is paused. Lunch is still waiting.',
    undetermined: {
      title: 'Where are you?',
      message:
        'Allow location so we can find lunch nearby and guide you there.',
    },
    denied: {
      title: 'Location is blocked',
      message:
        'In Settings, allow Lunchward to use your location while the app is open.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        "We can't guide you from a rough position. In Settings, turn on precise location for Lunchward.",
    },
    servicesOff: {
      title: 'Location services are off',
      message:
        "Turn on location in your phone's settings. On iPhone, it's under Privacy & Security.",
    },
  },
  home: {
    title: 'Hungry?',
    titleWalking: 'On your way',
    premium: 'Premium',
    getPremium: 'Get Premium',
    decide: 'Decide lunch',
    deciding: 'Deciding…',
    continueWalk: 'Continue walk',
    hint: 'One tap. You find out when you get there.',
    hintWalking: 'Your mystery lunch is waiting.',
    radius: 'Within {{distance}}',
    radiusDetail: 'About {{duration}} on foot',
    anyCuisine: 'Any cuisine',
    maxPrice: 'Up to {{price}}',
    skipDays: 'Skip last {{days}} days',
    filtersLabel: 'Filters: {{summary}}',
    filtersLockedLabel: 'Filters, locked: {{summary}}',
    todaysLunch: "Today's lunch",
  },
  drawFailure: {
    dismiss: 'Not now',
    widenRadius: 'Widen radius',
    offline: {
      title: 'Internet connection required',
      message: "Connect to Wi-Fi or mobile data to see what's open right now.",
    },
    noFix: {
      title: "Can't find where you are",
      message: 'The location signal is too weak. Try near a window or outside.',
    },
    service: {
      title: "Couldn't reach place data",
      message:
        "The service didn't answer. Check your connection and try again.",
    },
    overloaded: {
      title: "Couldn't reach place data",
      message:
        'There have been too many draws for now. Please try again later.',
    },
    noShortWalk: {
      title: 'No short walk found',
      message:
        'The places we tried are a long way round on foot. Another draw may do better.',
    },
    noMatch: {
      title: 'No open places match within {{distance}}',
      closed: 'Everything nearby seems to be closed right now.',
      closedCuisines: 'Nothing nearby with your cuisines is open right now.',
      causes_one: '{{count}} is open: {{causes}}.',
      causes_other: '{{count}} are open: {{causes}}.',
      filtered_one: "{{count}} doesn't fit your filters",
      filtered_other: "{{count}} don't fit your filters",
      closingSoon_one: '{{count}} closes too soon',
      closingSoon_other: '{{count}} close too soon',
      rejected: 'you passed on {{count}} today',
      visited: '{{count}} was your last lunch',
    },
  },
  categories: {
    ramen: 'Ramen',
    sushi: 'Sushi',
    japanese: 'Japanese',
    curry: 'Curry',
    chinese: 'Chinese',
    korean: 'Korean',
    southeast_asian: 'Southeast Asian',
    italian: 'Italian',
    burgers: 'Burgers',
    mexican: 'Mexican',
    mediterranean: 'Mediterranean',
    grill: 'Grill',
    sandwiches: 'Sandwiches',
    cafe: 'Café',
    vegetarian: 'Vegetarian',
    halal: 'Halal',
    restaurant: 'Restaurant',
  },
  filters: {
    reset: 'Reset',
    distance: 'Distance',
    shorter: 'Shorter distance',
    longer: 'Longer distance',
    cuisine: 'Cuisine',
    cuisineNote: 'Choose none to include them all.',
    any: 'Any',
    maxPrice: 'Maximum price',
    maxPriceNote: 'Places with no listed price are included.',
    minRating: 'Minimum rating',
    minRatingNote: 'With a minimum, places with no rating are left out.',
    excludeDays: 'Skip places from the last',
    days: '{{days}} days',
    lockedTitle: 'Filters are part of Premium',
    lockedMessage:
      'Pick cuisines, price, rating and how far to walk. Where you end up stays a surprise.',
  },
};
