import type { account as english } from '../en/account';

export const account: typeof english = {
  premium: {
    offerTitle: '好みに合うサプライズ',
    offerDetail: 'ひみつはそのまま。もっと自分好みに。',
    activeTitle: 'プレミアム利用中',
    activeDetail: '絞り込みと履歴をお使いいただけます。',
    filtersTitle: '抽選を自分好みに',
    filtersDetail: 'ジャンル、価格帯、評価で絞り込み。',
    radiusTitle: '歩く距離を選べる',
    radiusDetail: '{{min}}から{{max}}まで。',
    historyTitle: '出会ったお店を残せる',
    historyDetail: '店名、写真、営業時間を記録。',
    waitingVisits_one: '最初のランチも見られます。',
    waitingVisits_other: 'これまでの{{count}}回のランチも見られます。',
    plan: '月額プラン',
    planDetail: '解約するまで毎月自動更新',
    renewalTerms:
      '毎月{{price}}がストアのアカウントに請求されます。解約は、更新の24時間前までにストアのサブスクリプション設定から行えます。',
    priceLoading: '価格を読み込み中',
    priceUnavailable: 'ストアから価格を取得できませんでした。',
    signIn: 'ログイン',
    signInNote: '登録や購入の復元にはログインが必要です。',
    subscribe: '月額プランに登録',
    restore: '購入を復元',
    terms: '利用規約',
    privacy: 'プライバシー',
    manage: 'サブスクリプションを管理',
    updatePayment: 'お支払い方法を更新',
    signOut: 'ログアウト',
    deleteAccount: 'アカウントを削除',
    paidUntil: 'プレミアム · {{date}}までお支払い済み',
    status: {
      free: '無料プラン',
      active: 'プレミアム利用中',
      grace: 'お支払いが未完了です',
      onHold: 'お支払いが未完了です',
      ended: 'サブスクリプション終了',
      unconfirmed: 'プランを確認できません',
    },
    statusMessage: {
      grace:
        '前回のお支払いが完了しませんでした。プレミアムを続けるには、ストアでお支払い方法を更新してください。',
      onHold:
        'お支払いが完了しなかったため、プレミアムを停止しています。ストアでお支払い方法を更新してください。',
      ended:
        'サブスクリプションは終了しました。絞り込みの設定と履歴は、再開に備えて残してあります。',
      unconfirmed:
        'プランを確認できませんでした。接続を確認して「購入を復元」をタップしてください。',
    },
    outcome: {
      entitled: 'サブスクリプションは最新の状態です。',
      pending: '購入は承認待ちです。ストアで確定しだい、プレミアムを使えます。',
      noSubscription:
        'このストアアカウントには、復元できるサブスクリプションがありません。',
      boundToOtherAccount:
        'このサブスクリプションは別のLunchwardアカウントのものです。登録時のメールアドレスでログインしてください。',
      unverified:
        'サブスクリプションをまだ確認できません。自動で再確認します。二重に請求されることはありません。',
      storeFailed:
        'ストアで処理を完了できませんでした。もう一度お試しください。',
    },
  },
  signIn: {
    emailTitle: 'メールアドレスを入力',
    emailMessage: '6桁のコードをお送りします。パスワードは不要です。',
    emailLabel: 'メールアドレス',
    sendCode: 'コードを送信',
    codeTitle: 'メールをご確認ください',
    codeMessage: '{{email}} にコードを送りました。10分間有効です。',
    codeLabel: '6桁のコード',
    verify: '続ける',
    resend: 'コードを再送信',
    resendIn: '{{seconds}}秒後に再送信できます',
    changeEmail: '別のメールアドレスを使う',
    errors: {
      invalidEmail: 'name@example.com の形式で入力してください。',
      incompleteCode: '6桁すべて入力してください。',
      codeIncorrect: 'コードが違います。確認してもう一度入力してください。',
      codeExpired: 'コードの有効期限が切れました。再送信してください。',
      attemptsExceeded: '間違いが続いたため、コードを再送信してください。',
      rateLimited: '試行回数が多すぎます。{{duration}}お待ちください。',
      network: '接続できませんでした。通信環境を確認してお試しください。',
      unknown: '問題が発生しました。もう一度お試しください。',
    },
  },
};
