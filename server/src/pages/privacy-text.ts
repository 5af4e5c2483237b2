import { GOOGLE_PRIVACY_URL, type LegalText } from './legal-text.js';

// Update this text with any change to what the app or the server stores or sends.
export const PRIVACY_TEXT: LegalText = {
  updatedOn: '2027-01-09',
  translations: {
    en: ({ name, email }) => ({
      summary:
        'Your lunch history stays on your phone. We use your location to find a place and guide you there, and our server never stores it. There are no ads and no tracking, and we don’t sell your data.',
      sections: [
        {
          heading: 'Your location',
          paragraphs: [
            'Lunchward reads your precise location only while you use the app. To find places and walking routes, it sends your location and search filters through our server to Google. Our server neither stores nor logs them, and doesn’t tell Google who you are.',
            'Maps in the app are loaded directly from Google, which then receives your IP address and information about your device. Google’s privacy policy applies to what it receives.',
          ],
          links: [{ label: 'Google Privacy Policy', url: GOOGLE_PRIVACY_URL }],
        },
        {
          heading: 'What stays on your phone',
          paragraphs: [
            'Your visits, what you thought of them, the places you have blocked and your filters are stored only on your phone. So are your last 100 search areas, for up to six months, which keep the draw varied. The starting point of a walk is forgotten at the end of the day.',
            'The app keeps a short error log with no locations, places, addresses or sign-in tokens. We see it only if you choose to share it.',
            'The app’s data, including your settings and account email, is part of your own iCloud or Google backup and moves with you to a new phone. Your sign-in is not backed up. You can erase your visits with “Clear visit data” in Settings.',
          ],
        },
        {
          heading: 'If you sign in',
          paragraphs: [
            'You need an account only for Premium. We store your email address, an account ID, the date you signed up and your signed-in sessions, which last up to a year. We use your address only to identify your account and to send codes, through our email provider.',
            'Apple or Google takes your payment, and we never see your payment details. We give the store your account ID, and keep your subscription’s ID, status and dates so that we can provide Premium.',
          ],
        },
        {
          heading: 'Preventing abuse',
          paragraphs: [
            'Our server counts requests by IP address, email address and subscription. The counts that it saves hold these only in scrambled (hashed) form, and are deleted after about a day. Its log records the kind, result and duration of each request, with no IP address, email address or location.',
          ],
        },
        {
          heading: 'Deleting your account',
          paragraphs: [
            'We keep your account until you delete it, in the app or on this site. It is then erased from our database straight away; a copy remains in older backups until those are deleted. If you have replaced one Google Play purchase with another, we keep a scrambled ID of the old one for 120 days, unconnected to you, so that it can’t be reused.',
          ],
          links: [
            { label: 'Delete your account', url: 'delete-account?language=en' },
          ],
        },
        {
          heading: 'Contact and your rights',
          paragraphs: [
            `${name} is responsible for your data. Write to us to see, correct or delete it, or with any question. You can also complain to your data protection authority. We publish changes to this policy on this page.`,
          ],
          links: [{ label: email, url: `mailto:${email}` }],
        },
      ],
    }),
    ja: ({ name, email }) => ({
      summary:
        'ランチの履歴はお使いの端末に保存されます。位置情報はお店探しと道案内のために使い、サーバーには保存しません。広告やトラッキングはなく、データを販売することもありません。',
      sections: [
        {
          heading: '位置情報',
          paragraphs: [
            'Lunchwardは、アプリの使用中にのみ正確な位置情報を取得します。お店と徒歩ルートを探すため、位置情報と検索条件を当サービスのサーバー経由でGoogleに送信します。サーバーはこれらを保存せず、ログにも残しません。お客様が誰であるかをGoogleに伝えることもありません。',
            'アプリ内の地図はGoogleから直接読み込まれ、その際にIPアドレスと端末の情報がGoogleに送信されます。Googleが受け取る情報には、Googleのプライバシーポリシーが適用されます。',
          ],
          links: [
            { label: 'Google プライバシーポリシー', url: GOOGLE_PRIVACY_URL },
          ],
        },
        {
          heading: '端末に保存される情報',
          paragraphs: [
            '訪問履歴、お店の感想、除外したお店、検索条件は、お使いの端末にのみ保存されます。抽選が偏らないよう、直近100件の検索範囲も最長6か月間、端末に保存されます。出発地点はその日の終わりに消去されます。',
            'アプリは短いエラーログを保存します。位置情報、お店、アドレス、サインイン用トークンは含まれず、お客様が共有しない限り運営者には送信されません。',
            '設定やアカウントのメールアドレスを含むアプリのデータは、お客様ご自身のiCloudまたはGoogleのバックアップと、機種変更時のデータ移行に含まれます。サインイン状態はバックアップされません。訪問データは設定画面から消去できます。',
          ],
        },
        {
          heading: 'サインインした場合',
          paragraphs: [
            'アカウントが必要なのはプレミアムを利用する場合のみです。メールアドレス、アカウントID、登録日、サインイン中のセッション（最長1年）を保存します。メールアドレスは、アカウントの識別と、メール配信事業者を通じたコードの送信にのみ使用します。',
            'お支払いはAppleまたはGoogleが処理し、当サービスがお支払い情報を受け取ることはありません。プレミアムを提供するため、ストアにアカウントIDを渡し、サブスクリプションのID、状態、期間を保存します。',
          ],
        },
        {
          heading: '不正利用の防止',
          paragraphs: [
            'サーバーは、IPアドレス、メールアドレス、サブスクリプションごとにリクエストの回数を数えます。保存する記録ではこれらをハッシュ化し、約1日後に削除します。ログに残るのはリクエストの種類、結果、処理時間で、IPアドレス、メールアドレス、位置情報は含まれません。',
          ],
        },
        {
          heading: 'アカウントの削除',
          paragraphs: [
            'アカウントは、アプリまたはこのサイトで削除されるまで保存します。削除するとデータベースから直ちに消去されますが、過去のバックアップには、そのバックアップが削除されるまで残ります。Google Playの購入を別の購入に切り替えた場合は、再利用を防ぐため、古い購入のIDをハッシュ化し、お客様と結び付けずに120日間保存します。',
          ],
          links: [
            {
              label: 'アカウントを削除する',
              url: 'delete-account?language=ja',
            },
          ],
        },
        {
          heading: 'お問い合わせとお客様の権利',
          paragraphs: [
            `お客様の情報は${name}が管理します。開示、訂正、削除のご請求やご質問は、下記までご連絡ください。個人情報保護の監督機関に申し立てることもできます。本ポリシーを変更する場合は、このページでお知らせします。`,
          ],
          links: [{ label: email, url: `mailto:${email}` }],
        },
      ],
    }),
  },
};
