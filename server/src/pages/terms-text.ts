import {
  GOOGLE_MAPS_TERMS_URL,
  GOOGLE_PRIVACY_URL,
  type LegalText,
} from './legal-text.js';

export const TERMS_TEXT: LegalText = {
  updatedOn: '2027-01-09',
  translations: {
    en: ({ name, email }) => ({
      summary:
        'Lunchward picks a nearby place for lunch at random and guides you there on foot. By using it, you agree to these terms.',
      sections: [
        {
          heading: 'Details can be wrong',
          paragraphs: [
            'Places, opening hours, prices and routes come from Google Maps and may be wrong or out of date. We can’t guarantee that a place is open or that it will suit you.',
            'Diet filters rely on the same data and say nothing about allergies. Always check with the staff.',
          ],
        },
        {
          heading: 'Walk safely',
          paragraphs: [
            'Walking routes may lack sidewalks or pedestrian paths, and may include stairs. Watch your surroundings rather than your phone, follow signs and traffic rules, and don’t go anywhere that is private or feels unsafe.',
          ],
        },
        {
          heading: 'Premium',
          paragraphs: [
            'Premium is a monthly subscription sold through the App Store or Google Play, at the price shown before you buy. It renews automatically until you cancel it in your store account. Cancel at least 24 hours before the renewal date to avoid the next charge; you keep Premium until the end of the period you paid for. Refunds follow the store’s rules.',
            'A subscription belongs to one Lunchward account at a time. Deleting the app or your account does not cancel it.',
          ],
        },
        {
          heading: 'Google Maps',
          paragraphs: [
            'Lunchward includes Google Maps features and content. Your use of them is subject to the current versions of these documents:',
          ],
          links: [
            {
              label: 'Google Maps Additional Terms of Service',
              url: GOOGLE_MAPS_TERMS_URL,
            },
            { label: 'Google Privacy Policy', url: GOOGLE_PRIVACY_URL },
          ],
        },
        {
          heading: 'Fair use',
          paragraphs: [
            'Lunchward is for your personal use. Don’t access it by automated means, copy its place data or disrupt it. Daily limits apply to searches, routes and photos, also with Premium.',
          ],
        },
        {
          heading: 'Our responsibility',
          paragraphs: [
            'We provide Lunchward as it is, and it may change or be unavailable at times. As far as the law allows, we are not liable for the places you visit or for what happens on the way. Nothing here limits your rights as a consumer, or our liability for intent or gross negligence.',
          ],
        },
        {
          heading: 'Contact',
          paragraphs: [
            `This service is run by ${name}. We publish changes to these terms on this page.`,
          ],
          links: [{ label: email, url: `mailto:${email}` }],
        },
      ],
    }),
    ja: ({ name, email }) => ({
      summary:
        'Lunchwardは、近くのランチのお店をランダムに選び、徒歩でご案内するアプリです。ご利用になると、本規約に同意したものとみなされます。',
      sections: [
        {
          heading: '情報の正確性',
          paragraphs: [
            'お店、営業時間、価格、ルートの情報はGoogle マップによるもので、誤りや古い内容を含むことがあります。お店が営業していることや、お好みに合うことは保証できません。',
            '食事制限の条件も同じ情報に基づいており、アレルギーには対応していません。必ずお店にご確認ください。',
          ],
        },
        {
          heading: '安全のために',
          paragraphs: [
            '徒歩ルートには、歩道のない道や階段が含まれることがあります。歩きながら画面を見続けず、周囲に注意し、標識や交通ルールに従ってください。私有地や危険を感じる場所には立ち入らないでください。',
          ],
        },
        {
          heading: 'プレミアム',
          paragraphs: [
            'プレミアムは、App StoreまたはGoogle Playで販売する月額サブスクリプションです。価格は購入前に表示されます。ストアのアカウントで解約するまで自動的に更新されます。次回の請求を避けるには、更新日の24時間前までに解約してください。解約後も、お支払い済みの期間が終わるまでご利用いただけます。返金は各ストアの規定に従います。',
            '1つのサブスクリプションを同時に利用できるLunchwardアカウントは1つです。アプリやアカウントを削除しても解約にはなりません。',
          ],
        },
        {
          heading: 'Google マップ',
          paragraphs: [
            'LunchwardにはGoogle マップの機能とコンテンツが含まれます。そのご利用には、次の文書の最新版が適用されます。',
          ],
          links: [
            { label: 'Google マップ追加利用規約', url: GOOGLE_MAPS_TERMS_URL },
            { label: 'Google プライバシーポリシー', url: GOOGLE_PRIVACY_URL },
          ],
        },
        {
          heading: '禁止事項と利用上限',
          paragraphs: [
            'Lunchwardは個人でのご利用を目的としています。自動化された手段でのアクセス、お店の情報の複製、運営の妨害は禁止します。検索、ルート、写真には、プレミアムの場合も1日あたりの上限があります。',
          ],
        },
        {
          heading: '免責事項',
          paragraphs: [
            'Lunchwardは現状のまま提供され、内容を変更したり、一時的に利用できなくなったりすることがあります。法令で認められる範囲で、訪問先や道中での出来事について責任を負いません。本規約は、消費者としてのお客様の権利や、運営者の故意または重過失による責任を制限するものではありません。',
          ],
        },
        {
          heading: 'お問い合わせ',
          paragraphs: [
            `本サービスは${name}が運営しています。本規約を変更する場合は、このページでお知らせします。`,
          ],
          links: [{ label: email, url: `mailto:${email}` }],
        },
      ],
    }),
  },
};
