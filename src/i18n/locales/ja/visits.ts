import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  reveal: {
    announcement: '到着しました。',
    summary: '到着しました',
    done: '完了',
    drawAgain: '入れなかった？ もう一度抽選',
  },
  place: {
    walk: '{{distance}}・徒歩{{duration}}',
    ratingLabel: '評価は5点中{{rating}}',
    priceLabel: '価格帯は4段階中{{level}}',
    hoursToday: '本日 {{hours}}',
    hoursUnavailable: '本日の営業時間は不明です',
    mapLabel: '{{name}}の場所を示す地図',
    disclaimer:
      '営業状況や営業時間などは Google Maps の情報で、実際と異なる場合があります。',
    dataCredit: 'データ：{{name}}',
    openInMaps: '地図で開く',
    appleMaps: 'Appleのマップ',
    googleMaps: 'Google Maps',
    share: '共有',
    shareText: 'Lunchwardが選んだランチは「{{name}}」でした。{{url}}',
  },
  photos: {
    position: '写真{{total}}枚中{{number}}枚目',
    credit: '写真：{{name}}',
    loading: '写真を読み込み中',
    unavailable: '写真を表示できません',
    previous: '前の写真',
    next: '次の写真',
  },
  history: {
    visitCount_one: 'ランチ',
    visitCount_other: 'ランチ',
    placeCount_one: 'お店',
    placeCount_other: 'お店',
    walked: '歩いた距離',
    search: 'ランチを検索',
    clearSearch: '検索をクリア',
    thisWeek: '今週',
    lastWeek: '先週',
    deleteVisit: '{{name}}を削除',
    emptyTitle: 'まだ履歴がありません。最初のランチを抽選しましょう。',
    emptyMessage: '到着したお店は、この端末に記録されます。',
    emptyAction: 'ランチを探す',
    noResultsTitle: '見つかりませんでした',
    noResultsMessage: '店名、ジャンル、住所で検索できます。',
    lockedTitle: '履歴はプレミアム限定',
    lockedMessage:
      'これまでに訪れたお店を、写真や営業時間と一緒に振り返れます。',
  },
};
