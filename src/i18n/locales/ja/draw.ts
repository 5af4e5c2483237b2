import type { draw as english } from '../en/draw';

export const draw: typeof english = {
  onboarding: {
    title: 'もう迷わない。\nさあ、歩こう。',
    pickTitle: '営業中のお店を選びます',
    pickDetail: '近くて、最近行っていないお店から。',
    followTitle: '矢印について行くだけ',
    followDetail: 'どのお店かは着いてからのお楽しみ。',
    locationUse:
      '位置情報はお店探しと道案内のため、アプリの使用中にのみ使います。',
  },
  location: {
    allow: '位置情報を許可',
    openSettings: '設定を開く',
    checkAgain: 'もう一度確認',
    walkPaused: '案内を一時停止しています。行き先はそのままです。',
    undetermined: {
      title: '現在地を教えてください',
      message: '近くのお店を探して案内するために、位置情報を許可してください。',
    },
    denied: {
      title: '位置情報が許可されていません',
      message: '設定で、Lunchwardの使用中の位置情報を許可してください。',
    },
    approximate: {
      title: '正確な位置情報がオフです',
      message:
        'おおよその位置では案内できません。設定でLunchwardの正確な位置情報をオンにしてください。',
    },
    servicesOff: {
      title: '位置情報サービスがオフです',
      message:
        '端末の設定で位置情報をオンにしてください。iPhoneでは「プライバシーとセキュリティ」にあります。',
    },
  },
  home: {
    title: 'おなかすいた？',
    titleWalking: 'お店へ移動中',
    premium: 'プレミアム',
    getPremium: 'プレミアムへ',
    decide: 'ランチを決める',
    deciding: '抽選中…',
    continueWalk: '案内を続ける',
    hint: 'ワンタップ。お店は着いてからのお楽しみ。',
    hintWalking: 'ひみつのランチが待っています。',
    radius: '{{distance}}以内',
    radiusDetail: '徒歩{{duration}}程度まで',
    anyCuisine: 'すべてのジャンル',
    maxPrice: '{{price}}まで',
    skipDays: '過去{{days}}日のお店を除く',
    filtersLabel: '絞り込み：{{summary}}',
    filtersLockedLabel: '絞り込み、ロック中：{{summary}}',
    indoorsTitle: '外に出たら抽選します',
    indoorsMessage:
      'ここでは位置情報の電波が弱いようです。アプリを開いたまま外へどうぞ。5分間お待ちします。',
    titleLunch: 'ランチはどう？',
    earlierLunch: 'いかがでしたか？',
    exceptCuisines: '{{cuisines}}以外',
    walkBack: '歩いて戻る',
    walkBackDetail: '出発地点まで約{{duration}}',
  },
  drawFailure: {
    dismiss: 'あとで',
    widenRadius: '範囲を広げる',
    offline: {
      title: 'インターネット接続が必要です',
      message:
        '営業中のお店を探すには、Wi-Fiかモバイル通信に接続してください。',
    },
    noFix: {
      title: '現在地がわかりません',
      message: '位置情報の電波が弱いようです。窓際か屋外でお試しください。',
    },
    service: {
      title: 'お店の情報を取得できません',
      message:
        '応答がありませんでした。接続を確認して、もう一度お試しください。',
    },
    overloaded: {
      title: 'お店の情報を取得できません',
      message: '抽選が混み合っています。時間をおいてお試しください。',
    },
    noShortWalk: {
      title: '近い道が見つかりません',
      message:
        '選んだお店はどれも遠回りか、着くころには閉店間際でした。もう一度抽選してみてください。',
    },
    noMatch: {
      title: '{{distance}}以内に条件に合う営業中のお店がありません',
      closed: '近くのお店は、今はどこも閉まっているようです。',
      closedCuisines: '条件に合う営業中のお店が近くにありません。',
      causes_one: '営業中は{{count}}軒：{{causes}}。',
      causes_other: '営業中は{{count}}軒：{{causes}}。',
      filtered_one: '{{count}}軒は条件外',
      filtered_other: '{{count}}軒は条件外',
      closingSoon_one: '{{count}}軒はまもなく閉店',
      closingSoon_other: '{{count}}軒はまもなく閉店',
      rejected: '{{count}}軒は今日見送ったお店',
      visited: '{{count}}軒は前回のお店',
      sampled:
        '調べた範囲では見つかりませんでした。もう一度試すと見つかるかもしれません。',
      blocked: '{{count}}軒はブロック中',
      causesOfTypes_one: '見つかった営業中のお店は{{count}}軒：{{causes}}。',
      causesOfTypes_other: '見つかった営業中のお店は{{count}}軒：{{causes}}。',
      sampledVisited:
        '調べた範囲で条件に合うのは、前回のお店だけでした。ほかにもあるかもしれません。',
    },
    changeFilters: '絞り込みを変更',
    goAgain: '前回のお店に行く',
    slowFix: {
      title: '現在地の確認に時間がかかりました',
      message:
        '位置情報の取得が遅く、抽選が時間切れになりました。もう一度お試しください。',
    },
    unexpected: {
      title: '抽選できませんでした',
      message:
        'アプリで問題が発生しました。続く場合は、設定の「問題を報告」からお知らせください。',
    },
  },
  categories: {
    ramen: 'ラーメン',
    sushi: '寿司',
    japanese: '和食',
    curry: 'カレー',
    chinese: '中華',
    korean: '韓国料理',
    southeast_asian: '東南アジア料理',
    italian: 'イタリアン',
    burgers: 'バーガー',
    mexican: 'メキシコ料理',
    mediterranean: '地中海料理',
    grill: '肉料理',
    sandwiches: 'サンドイッチ',
    cafe: 'カフェ',
    vegetarian: 'ベジタリアン',
    halal: 'ハラール',
    restaurant: 'レストラン',
  },
  filters: {
    reset: 'リセット',
    distance: '距離',
    shorter: '距離を短くする',
    longer: '距離を長くする',
    cuisine: 'ジャンル',
    cuisineNote: '何も選ばなければ、すべてが対象です。',
    any: 'なし',
    maxPrice: '価格帯の上限',
    maxPriceNote: '価格帯が不明なお店も対象になります。',
    minRating: '評価の下限',
    minRatingNote: '下限を選ぶと、評価のないお店は除かれます。',
    excludeDays: '最近行ったお店を除く期間',
    days: '{{days}}日間',
    lockedTitle: '絞り込みはプレミアム限定',
    lockedMessage:
      '食事の制限、ジャンル、価格帯、評価、歩く距離を選べます。どのお店になるかは、やっぱりお楽しみ。',
    radius: '{{distance}}・{{duration}}程度まで',
    diet: '食事の制限',
    dietNote:
      'Google Maps の掲載情報に基づきます。アレルギーはお店にご確認ください。',
    cuisineModes: { only: 'これだけ', except: 'これ以外' },
  },
  drawStages: {
    locating: '現在地を確認中…',
    indoors: '位置情報を待っています…',
    searching: '営業中のお店を検索中…',
    routing: '道順を検索中…',
  },
  diets: {
    vegetarian: 'ベジタリアン',
    vegan: 'ヴィーガン',
    halal: 'ハラール',
  },
};
