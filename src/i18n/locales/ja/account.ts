import type { account as english } from '../en/account';

export const account: typeof english = {
  premium: {
    offerTitle: '好みに合うサプライズ',
    offerDetail: 'ひみつはそのまま。もっと自分好みに。',
    activeTitle: 'プレミアム利用中',
    filtersTitle: '抽選を自分好みに',
    filtersDetail: '食事制限、ジャンル、価格、評価。',
    radiusTitle: '歩く距離を選べる',
    radiusDetail: '{{min}}から{{max}}まで。',
    historyTitle: '出会ったお店を残せる',
    historyDetail: '店名、写真、営業時間。',
    waitingVisits_one: '最初のランチも見られます。',
    waitingVisits_other: 'これまでの{{count}}回のランチも見られます。',
    plan: '月額プラン',
    planDetail: '解約するまで毎月自動更新',
    renewalTerms:
      '毎月{{price}}がストアのアカウントに請求されます。解約は、更新の24時間前までにストアのサブスクリプション設定から行えます。',
    priceLoading: '価格を読み込み中',
    priceUnavailable: '価格を取得できませんでした。',
    signIn: 'ログイン',
    signInNote: 'ログイン後、ストアで購入を確定します。',
    subscribe: '月額プランに登録',
    restore: '購入を復元',
    terms: '規約',
    privacy: 'プライバシー',
    manage: 'プランを管理',
    updatePayment: 'お支払い方法を更新',
    signOut: 'ログアウト',
    deleteAccount: 'アカウントを削除',
    checkNow: '今すぐ確認',
    retryPurchase: '購入をやり直す',
    term: {
      renews: '月額プラン\n{{date}}に更新',
      ends: '月額プラン\n{{date}}に終了',
      paid: '月額プラン\n{{date}}までお支払い済み',
    },
    status: {
      free: '無料プラン',
      active: 'プレミアム利用中',
      grace: 'お支払いが未完了です',
      onHold: 'プレミアム停止中',
      ended: 'サブスクリプション終了',
      unconfirmed: 'プランを確認できません',
      pending: '購入は保留中です',
      verifying: '購入を確認しています',
    },
    statusMessage: {
      grace:
        '前回のお支払いが完了しませんでした。プレミアムを続けるには、ストアでお支払い方法を更新してください。',
      onHold:
        '前回のお支払いが完了しませんでした。再開するには、ストアでお支払い方法を更新してください。',
      ended:
        'サブスクリプションは終了しました。絞り込みの設定と履歴は、再開に備えて残してあります。',
      unconfirmed: '接続を確認して、お試しください。',
      pending:
        '承認またはお支払いを待っています。ストアで確定しだい、プレミアムを使えます。',
      verifying:
        'ストアでのお支払いは完了しています。アプリを開いている間、自動で確認を続けます。二重に請求されることはありません。',
    },
    outcome: {
      subscriptionActive: 'サブスクリプションは有効です。',
      paymentDue:
        'サブスクリプションは見つかりましたが、お支払いが完了していません。',
      noSubscription: '復元できる有効なサブスクリプションはありません。',
      boundToOtherAccount:
        'このサブスクリプションは別のLunchwardアカウントのものです。登録時のメールアドレスでログインしてください。',
      invalidReceipt:
        'この購入を確認できませんでした。請求された場合は「購入を復元」をタップするか、ストアに返金を申請してください。',
      checkFailed:
        'サブスクリプションを確認できませんでした。しばらくしてからお試しください。',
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
    codeMessage: 'コードの送信先\n{{email}}',
    codeLabel: '6桁のコード',
    verify: '続ける',
    resend: 'コードを再送信',
    resendIn: '{{duration}}後に再送信できます',
    changeEmail: '別のメールアドレスを使う',
    haveCode: '届いているコードを入力',
    wait: {
      seconds: '{{seconds}}秒',
      minutes: '{{minutes}}分',
      hours: '{{hours}}時間',
    },
    errors: {
      invalidEmail: 'name@example.com の形式で入力してください。',
      emailRejected:
        'このアドレスには送信できませんでした。入力内容をご確認ください。',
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
