// The names that Google accepts in a request. The fake refuses any other.

const splitWords = (text: string) => text.trim().split(/\s+/);

const RESTAURANT_PREFIXES = splitWords(`
  afghani african american argentinian asian asian_fusion australian
  austrian bangladeshi barbecue basque bavarian belgian brazilian breakfast
  british brunch buffet burmese burrito cajun californian cambodian
  cantonese caribbean chicken chicken_wings chilean chinese chinese_noodle
  colombian croatian cuban czech danish dessert dim_sum dumpling dutch
  eastern_european ethiopian european falafel family fast_food filipino
  fine_dining fish_and_chips fondue french fusion german greek gyro halal
  hamburger hawaiian hot_dog hot_pot hungarian indian indonesian irish
  israeli italian japanese japanese_curry japanese_izakaya korean
  korean_barbecue latin_american lebanese malaysian mediterranean mexican
  middle_eastern mongolian_barbecue moroccan north_indian oyster_bar
  pakistani persian peruvian pizza polish portuguese ramen romanian russian
  scandinavian seafood shawarma soul_food soup south_american south_indian
  southwestern_us spanish sri_lankan sushi swiss taco taiwanese tapas
  tex_mex thai tibetan tonkatsu turkish ukrainian vegan vegetarian
  vietnamese western yakiniku yakitori
`);

const OTHER_FOOD_TYPES = splitWords(`
  acai_shop bagel_shop bakery bar bar_and_grill beer_garden bistro brewery
  brewpub cafe cafeteria cake_shop candy_store cat_cafe chocolate_factory
  chocolate_shop cocktail_bar coffee_roastery coffee_shop coffee_stand
  confectionery deli dessert_shop diner dog_cafe donut_shop food_court
  gastropub hookah_bar hot_dog_stand ice_cream_shop irish_pub juice_shop
  kebab_shop lounge_bar meal_delivery meal_takeaway noodle_shop pastry_shop
  pizza_delivery pub restaurant salad_shop sandwich_shop snack_bar
  sports_bar steak_house tea_house wine_bar winery
`);

const NON_FOOD_TYPES = splitWords(`
  banquet_hall book_store bowling_alley butcher_shop catering_service
  convenience_store department_store event_venue gas_station golf_course
  grocery_store hotel karaoke movie_theater night_club resort_hotel
  shopping_mall supermarket
`);

/** Table A's food and drink types, and some of its others. */
export const PLACE_TYPES = [
  ...RESTAURANT_PREFIXES.map(prefix => `${prefix}_restaurant`),
  ...OTHER_FOOD_TYPES,
  ...NON_FOOD_TYPES,
];

export const PLACE_FIELDS = splitWords(`
  addressComponents attributions businessStatus currentOpeningHours
  displayName formattedAddress id location name photos priceLevel priceRange
  primaryType primaryTypeDisplayName rating servesVegetarianFood
  shortFormattedAddress types userRatingCount utcOffsetMinutes websiteUri
`);

export const SEARCH_FIELDS = PLACE_FIELDS.map(field => `places.${field}`);

export const ROUTE_FIELDS = splitWords(`
  distanceMeters duration polyline warnings legs.steps.distanceMeters
  legs.steps.polyline legs.steps.startLocation legs.steps.endLocation
  legs.steps.navigationInstruction
`).map(field => `routes.${field}`);
