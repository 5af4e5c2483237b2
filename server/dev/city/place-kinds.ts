import type { Language } from '../../src/schemas/common.schemas.js';
import type { Cuisine } from '../../src/schemas/places.schemas.js';

export type Localized = Record<Language, string>;

export interface PlaceKind {
  /** Google place types, the primary type first. */
  types: string[];
  typeName: Localized;
  /** `*` stands for one of the name words. */
  nameTemplates: Localized[];
  /** Emoji for the photos, separated by spaces. The first is the signature dish. */
  mainDishes: string;
  sideDishes: string;
}

export const PLACE_KINDS = {
  ramen: {
    types: ['ramen_restaurant', 'japanese_restaurant', 'restaurant'],
    typeName: { en: 'Ramen restaurant', ja: 'ラーメン屋' },
    nameTemplates: [
      { en: '* Ramen', ja: 'らーめん *' },
      { en: '* Noodle Bar', ja: '麺屋 *' },
    ],
    mainDishes: '🍜 🥟 🍜 🍲',
    sideDishes: '🥟 🍥 🍚 🍵 🥢',
  },
  sushi: {
    types: ['sushi_restaurant', 'japanese_restaurant', 'restaurant'],
    typeName: { en: 'Sushi restaurant', ja: '寿司店' },
    nameTemplates: [
      { en: '* Sushi', ja: '*寿司' },
      { en: '* Sushi Counter', ja: '鮨処 *' },
    ],
    mainDishes: '🍣 🍱 🍤',
    sideDishes: '🍵 🍶 🍤 🍙 🥢',
  },
  japanese: {
    types: ['japanese_restaurant', 'restaurant'],
    typeName: { en: 'Japanese restaurant', ja: '和食店' },
    nameTemplates: [
      { en: '* Bento House', ja: 'お食事処 *' },
      { en: '* Teishoku', ja: '定食屋 *' },
    ],
    mainDishes: '🍱 🍤 🍙 🍢',
    sideDishes: '🍵 🍚 🍡 🍙 🍘',
  },
  curry: {
    types: ['indian_restaurant', 'restaurant'],
    typeName: { en: 'Indian restaurant', ja: 'インド料理店' },
    nameTemplates: [
      { en: '* Curry House', ja: 'カレーハウス *' },
      { en: '* Spice Kitchen', ja: 'スパイス食堂 *' },
    ],
    mainDishes: '🍛 🥘 🫓',
    sideDishes: '🫓 🌶️ 🥭 🍚 🥗',
  },
  chinese: {
    types: ['chinese_restaurant', 'restaurant'],
    typeName: { en: 'Chinese restaurant', ja: '中華料理店' },
    nameTemplates: [
      { en: '* Dumpling House', ja: '餃子の*' },
      { en: '* Wok', ja: '*飯店' },
    ],
    mainDishes: '🥟 🍲 🥡',
    sideDishes: '🫖 🥠 🍚 🥮 🥢',
  },
  korean: {
    types: ['korean_restaurant', 'restaurant'],
    typeName: { en: 'Korean restaurant', ja: '韓国料理店' },
    nameTemplates: [
      { en: '* Korean Table', ja: '韓国食堂 *' },
      { en: '* Bibimbap', ja: 'ビビンバ *' },
    ],
    mainDishes: '🍲 🥘 🍗',
    sideDishes: '🍚 🥬 🌶️ 🥟 🧄',
  },
  southeast_asian: {
    types: ['thai_restaurant', 'restaurant'],
    typeName: { en: 'Thai restaurant', ja: 'タイ料理店' },
    nameTemplates: [
      { en: '* Thai Kitchen', ja: 'タイ食堂 *' },
      { en: '* & Lemongrass', ja: 'タイ屋台 *' },
    ],
    mainDishes: '🥘 🍜 🍛',
    sideDishes: '🥥 🦐 🥭 🌶️ 🧋',
  },
  italian: {
    types: ['italian_restaurant', 'restaurant'],
    typeName: { en: 'Italian restaurant', ja: 'イタリア料理店' },
    nameTemplates: [
      { en: '* Trattoria', ja: 'トラットリア *' },
      { en: '* Pasta Bar', ja: 'パスタ工房 *' },
    ],
    mainDishes: '🍝 🍕 🥗',
    sideDishes: '🍅 🫒 🧀 🥖 ☕',
  },
  burgers: {
    types: ['hamburger_restaurant', 'restaurant'],
    typeName: { en: 'Hamburger restaurant', ja: 'ハンバーガー店' },
    nameTemplates: [
      { en: '* Burger Co.', ja: '*バーガー' },
      { en: '* Diner', ja: '*ダイナー' },
    ],
    mainDishes: '🍔 🌭 🍟',
    sideDishes: '🍟 🥤 🥗 🍦 🥓',
  },
  mexican: {
    types: ['mexican_restaurant', 'restaurant'],
    typeName: { en: 'Mexican restaurant', ja: 'メキシコ料理店' },
    nameTemplates: [
      { en: '* Taquería', ja: 'タコス *' },
      { en: '* Cantina', ja: 'カンティーナ *' },
    ],
    mainDishes: '🌮 🌯 🫔',
    sideDishes: '🥑 🌶️ 🌽 🍅 🍹',
  },
  mediterranean: {
    types: ['mediterranean_restaurant', 'restaurant'],
    typeName: { en: 'Mediterranean restaurant', ja: '地中海料理店' },
    nameTemplates: [
      { en: '* Taverna', ja: 'タベルナ *' },
      { en: '* & Olive', ja: '地中海食堂 *' },
    ],
    mainDishes: '🥙 🥘 🧆',
    sideDishes: '🫒 🍋 🍅 🫓 🥗',
  },
  grill: {
    types: ['barbecue_restaurant', 'restaurant'],
    typeName: { en: 'Barbecue restaurant', ja: 'バーベキュー料理店' },
    nameTemplates: [
      { en: '* Charcoal Grill', ja: '炭火グリル *' },
      { en: '* Smokehouse', ja: '肉処 *' },
    ],
    mainDishes: '🍖 🥩 🍗',
    sideDishes: '🌽 🍟 🥗 🧄 🍠',
  },
  sandwiches: {
    types: ['sandwich_shop', 'restaurant'],
    typeName: { en: 'Sandwich shop', ja: 'サンドイッチ店' },
    nameTemplates: [
      { en: '* Deli', ja: '*デリ' },
      { en: '* & Rye', ja: '*サンド' },
    ],
    mainDishes: '🥪 🥯 🥖',
    sideDishes: '☕ 🍪 🍎 🧃 🥗',
  },
  cafe: {
    types: ['cafe'],
    typeName: { en: 'Cafe', ja: 'カフェ・喫茶' },
    nameTemplates: [
      { en: '* Café', ja: 'カフェ *' },
      { en: '* Coffee Room', ja: '喫茶 *' },
    ],
    mainDishes: '🥞 🥐 🧇 🍰',
    sideDishes: '☕ 🍓 🧁 🍯 🫐',
  },
  vegetarian: {
    types: ['vegetarian_restaurant', 'restaurant'],
    typeName: { en: 'Vegetarian restaurant', ja: 'ベジタリアン料理店' },
    nameTemplates: [
      { en: '* Greens', ja: '菜食 *' },
      { en: '* Garden Kitchen', ja: 'やさい食堂 *' },
    ],
    mainDishes: '🥗 🧆 🥙',
    sideDishes: '🥑 🥕 🥦 🍅 🍵',
  },
  halal: {
    types: ['halal_restaurant', 'middle_eastern_restaurant', 'restaurant'],
    typeName: { en: 'Halal restaurant', ja: 'ハラール料理店' },
    nameTemplates: [
      { en: '* Halal Kitchen', ja: 'ハラールキッチン *' },
      { en: '* Falafel House', ja: 'ファラフェル *' },
    ],
    mainDishes: '🧆 🥙 🍛',
    sideDishes: '🫓 🫖 🍋 🥗 🫒',
  },
  bistro: {
    types: ['restaurant'],
    typeName: { en: 'Restaurant', ja: 'レストラン' },
    nameTemplates: [
      { en: 'The *', ja: 'ビストロ *' },
      { en: '* Canteen', ja: 'キッチン *' },
    ],
    mainDishes: '🥧 🍳 🥘',
    sideDishes: '🥖 🥗 🧀 ☕ 🍮',
  },
} satisfies Record<Cuisine | 'bistro', PlaceKind>;

function defineNonDiningKind(
  primaryType: string,
  typeName: Localized,
): PlaceKind {
  return {
    ...PLACE_KINDS.bistro,
    types: [primaryType, 'restaurant'],
    typeName,
    nameTemplates: [{ en: `* ${typeName.en}`, ja: `${typeName.ja} *` }],
  };
}

/** Businesses that Google also lists as restaurants. */
export const NON_DINING_KINDS = [
  defineNonDiningKind('resort_hotel', { en: 'Resort', ja: 'リゾートホテル' }),
  defineNonDiningKind('grocery_store', { en: 'Grocery', ja: '食料品店' }),
  defineNonDiningKind('catering_service', { en: 'Catering', ja: '仕出し' }),
  defineNonDiningKind('pizza_delivery', { en: 'Delivery', ja: '宅配ピザ' }),
  defineNonDiningKind('book_store', { en: 'Bookshop', ja: '書店' }),
];
