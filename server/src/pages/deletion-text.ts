import type { Language } from '../schemas/common.schemas.js';

const en = {
  introduction: 'We’ll email you a code to confirm that the account is yours.',
  consequences: [
    'Your email address, sign-ins and subscription record are erased for good.',
    'This doesn’t cancel a subscription. Cancel it in the App Store or Google Play to stop being charged.',
    'Your visits are stored only on your phone. You can clear them in the app’s Settings.',
  ],
  emailLabel: 'Email address',
  sendCode: 'Send code',
  describeSentCode: (email: string) =>
    `Enter the code that we sent to ${email}.`,
  codeLabel: '6-digit code',
  deleteAccount: 'Delete account',
  resendCode: 'Send the code again',
  changeEmail: 'Use a different address',
  deleted: {
    title: 'Your account is deleted',
    describe: (email: string) =>
      `We have erased the account of ${email}. If you have a subscription, cancel it in the App Store or Google Play to stop being charged.`,
  },
  noAccount: {
    title: 'There is nothing to delete',
    describe: (email: string) => `No Lunchward account uses ${email}.`,
  },
  errors: {
    email: 'Check the email address and try again.',
    code: 'That code isn’t right. Check it and try again.',
    resend: 'That code has expired or had too many tries. Send it again.',
    limit: 'Too many tries. Please try again later.',
    server: 'Something went wrong on our side. Please try again.',
  },
};

type DeletionText = typeof en;

const ja: DeletionText = {
  introduction: 'ご本人確認のため、メールでコードをお送りします。',
  consequences: [
    'メールアドレス、サインイン情報、サブスクリプションの記録は完全に消去されます。',
    'サブスクリプションは解約されません。請求を止めるには、App StoreまたはGoogle Playで解約してください。',
    '訪問履歴はお使いの端末にのみ保存されています。アプリの設定画面から消去できます。',
  ],
  emailLabel: 'メールアドレス',
  sendCode: 'コードを送信',
  describeSentCode: email => `${email} に送信したコードを入力してください。`,
  codeLabel: '6桁のコード',
  deleteAccount: 'アカウントを削除',
  resendCode: 'コードを再送信',
  changeEmail: '別のアドレスを使う',
  deleted: {
    title: 'アカウントを削除しました',
    describe: email =>
      `${email} のアカウントを消去しました。サブスクリプションをご利用中の場合は、請求を止めるためにApp StoreまたはGoogle Playで解約してください。`,
  },
  noAccount: {
    title: 'アカウントはありません',
    describe: email => `${email} で登録されたアカウントはありません。`,
  },
  errors: {
    email: 'メールアドレスを確認して、もう一度お試しください。',
    code: 'コードが正しくありません。確認して、もう一度お試しください。',
    resend:
      'コードの有効期限が切れたか、入力回数の上限に達しました。再送信してください。',
    limit: '試行回数が多すぎます。しばらくしてからお試しください。',
    server: 'サーバーで問題が発生しました。もう一度お試しください。',
  },
};

export const DELETION_TEXTS: Record<Language, DeletionText> = { en, ja };
