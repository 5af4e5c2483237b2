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
    radiusDetail: 'Up to about {{duration}} on foot',
    anyCuisine: 'Any cuisine',
    maxPrice: 'Up to {{price}}',
    skipDays: 'Skip last {{days}} days',
    filtersLabel: 'Filters: {{summary}}',
    filtersLockedLabel: 'Filters, locked: {{summary}}',
    indoorsTitle: "We'll draw once you're outside",
    indoorsMessage:
      "The location signal is too weak here. Head out with the app open: we'll keep trying for 5 minutes.",
    titleLunch: 'How was lunch?',
    earlierLunch: 'How was it?',
    exceptCuisines: 'Anything but {{cuisines}}',
    walkBack: 'Walk back',
    walkBackDetail: 'About {{duration}} to where you started',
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
        'The places we tried are a long way round on foot, or close too soon after it. Another draw may do better.',
    },
    noMatch: {
      title: 'No open places match within {{distance}}',
      closed: 'Everything nearby seems to be closed right now.',
      closedCuisines:
        'Nothing nearby that fits your filters is open right now.',
      causes_one: '{{count}} is open: {{causes}}.',
      causes_other: '{{count}} are open: {{causes}}.',
      filtered_one: "{{count}} doesn't fit your filters",
      filtered_other: "{{count}} don't fit your filters",
      closingSoon_one: '{{count}} closes too soon',
      closingSoon_other: '{{count}} close too soon',
      rejected: 'you passed on {{count}} today',
      visited: '{{count}} was your last lunch',
      sampled:
        'None of the places we checked will do. There may be others, so another try could help.',
      blocked: 'you blocked {{count}}',
      causesOfTypes_one: 'We found {{count}} open: {{causes}}.',
      causesOfTypes_other: 'We found {{count}} open: {{causes}}.',
      sampledVisited:
        'Of the places we checked, only your last lunch fits. There may be others.',
    },
    changeFilters: 'Change filters',
    goAgain: 'Go there again',
    slowFix: {
      title: 'Finding you took too long',
      message:
        'The location signal was slow, so the draw ran out of time. Another try should be quicker.',
    },
    unexpected: {
      title: "The draw didn't work",
      message:
        'Something went wrong in the app. If it happens again, use “Report a problem” in Settings.',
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
      'Pick a diet, cuisines, price, rating and how far to walk. Where you end up stays a surprise.',
    radius: '{{distance}} · up to {{duration}}',
    diet: 'Diet',
    dietNote: 'As listed on Google Maps. Ask about allergies.',
    cuisineModes: { only: 'Only these', except: 'Anything but these' },
  },
  drawStages: {
    locating: 'Finding where you are…',
    indoors: 'Waiting for a location signal…',
    searching: "Checking what's open…",
    routing: 'Finding the way…',
  },
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    halal: 'Halal',
  },
};
