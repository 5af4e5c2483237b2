import type { common as english } from '../en/common';

export const common: typeof english = {
  common: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    tryAgain: 'もう一度試す',
    unlock: 'プレミアムで使う',
  },
  format: {
    free: '無料',
    listSeparator: '、',
    minutes: '{{minutes}}分',
    today: '今日',
    yesterday: '昨日',
  },
  screens: {
    About: 'アプリ情報',
    Filters: '絞り込み',
    History: '履歴',
    Home: 'ホーム',
    Licenses: 'オープンソース',
    Navigate: 'ナビ',
    Premium: 'プレミアム',
    Settings: '設定',
    SignIn: 'ログイン',
    BlockedPlaces: 'ブロック一覧',
  },
  settings: {
    premiumTitle: 'Lunchward プレミアム',
    premiumDetail: '絞り込みと履歴',
    appearance: '外観',
    appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
    units: '距離の単位',
    unitNames: { m: 'メートル', km: 'キロ', mi: 'フィート・マイル' },
    haptics: '曲がり角で振動',
    hapticsDetail: '左と右で振動が異なります。',
    aboutDetail: 'データの提供元、規約、プライバシー',
    clearData: '訪問データを消去',
    clearDataDetail: '履歴はこの端末とそのバックアップに保存されます。',
    blockedCount_one: '{{count}}軒を抽選から除外中',
    blockedCount_other: '{{count}}軒を抽選から除外中',
    noneBlocked: 'まだありません',
    reportProblem: '問題を報告',
    reportProblemDetail: 'お店や位置を含まないエラー記録を共有',
  },
  about: {
    version: 'バージョン {{version}}',
    dataTitle: 'データの提供元',
    dataDetail:
      'お店、写真、ルートは Google Maps の情報です。営業状況などは外部のデータで、誤っている場合があります。お店が営業していることや、お好みに合うことは保証できません。',
    walkingTitle: '周りを見て歩きましょう',
    privacyTitle: '履歴はあなたの端末に',
    privacyDetail:
      '履歴はこの端末と、ご利用の場合はiCloudやGoogleのバックアップに保存され、当サービスには送られません。位置情報は、お店とルートを探すためだけに当サービスのサーバー経由でGoogleに送られ、当サービスでは保存しません。',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    licenses: 'オープンソースのクレジット',
    artworkCredit:
      'イラストはMicrosoftのFluent Emoji（MIT）、アイコンはFonticons, Inc.のFont Awesome Free（CC BY 4.0）です。',
    licensesIntro:
      'Lunchwardは、次のオープンソースパッケージを使用しています。タップするとライセンスの全文（英語）を表示します。',
  },
  dialogs: {
    giveUp: {
      title: 'このランチをあきらめますか？',
      message: 'どのお店だったかは表示されません。',
      confirmLabel: 'あきらめる',
      cancelLabel: '歩き続ける',
    },
    clearData: {
      title: '訪問データを消去しますか？',
      message:
        '履歴、お気に入り、ブロックしたお店、出発地点、検索したエリア、保存済みの写真をこの端末から削除します。案内中の場合、案内は続きます。この操作は取り消せません。',
      confirmLabel: '消去',
      cancelLabel: 'キャンセル',
    },
    deleteAccount: {
      title: 'アカウントを削除しますか？',
      message:
        'メールアドレスとアカウントは完全に消去されます。履歴はこの端末に残ります。サブスクリプションは解約されないため、請求を止めるにはストアで解約してください。',
      confirmLabel: 'アカウントを削除',
      cancelLabel: 'キャンセル',
    },
    rejectPlace: {
      title: 'このお店には入れませんでしたか？',
      message:
        'この履歴を削除し、今日はこのお店を除いて、近くでもう一度抽選します。',
      confirmLabel: 'もう一度抽選',
      cancelLabel: 'ここにする',
    },
  },
  notices: {
    undo: '元に戻す',
    accountDeleted: 'アカウントを削除しました。',
    accountDeletionFailed:
      'アカウントを削除できませんでした。もう一度お試しください。',
    loadFailed: '一部のデータを読み込めませんでした。消去はされていません。',
    openFailed: 'この端末では開けませんでした。',
    saveFailed:
      '端末に保存できませんでした。空き容量を増やすか、アプリを再起動してください。',
    sessionExpired:
      'ログアウトしました。プレミアムを使うには再度ログインしてください。',
    visitDataCleared: '訪問データを消去しました。',
    walkExpired: '抽選から3時間を過ぎたため、案内を終了しました。',
    accountDeletionUnconfirmed:
      'アカウントの削除を確認できませんでした。接続を確認して、もう一度お試しください。',
    signInRequired:
      'この端末でアカウントを使うには、もう一度ログインしてください。',
    visitDeleted_one: '履歴を1件削除しました。',
    visitDeleted_other: '履歴を{{count}}件削除しました。',
    placeUnblocked_one: '1軒のブロックを解除しました。',
    placeUnblocked_other: '{{count}}軒のブロックを解除しました。',
  },
  recovery: {
    title: '問題が発生しました',
    message: '履歴は残っています。続く場合はお知らせください。',
    endWalk: '案内を終了',
    closeLunch: '前回のランチを閉じる',
  },
};
