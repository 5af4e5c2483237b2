import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import chili from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import fryingPan from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import target from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import crown from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import notebook from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import antenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import mailbox from '@lobehub/fluent-emoji-3d/assets/1f4ec.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import map from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import barrier from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import door from '@lobehub/fluent-emoji-3d/assets/1f6aa.webp';
import satellite from '@lobehub/fluent-emoji-3d/assets/1f6f0-fe0f.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import steak from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import type { Category } from '../domain/places/cuisine';
import type { tints } from './colors';

export const illustrations = {
  antenna,
  barrier,
  bento,
  burger,
  chili,
  coffee,
  compass,
  crown,
  curry,
  door,
  dumpling,
  flatbread,
  fryingPan,
  hourglass,
  key,
  lock,
  magnifier,
  mailbox,
  map,
  noodles,
  notebook,
  olive,
  pin,
  pizza,
  plate,
  salad,
  sandwich,
  satellite,
  seedling,
  steak,
  stew,
  sushi,
  taco,
  target,
};

export type IllustrationName = keyof typeof illustrations;

export const categoryArtwork: Record<
  Category,
  { illustration: IllustrationName; tint: keyof typeof tints }
> = {
  ramen: { illustration: 'noodles', tint: 'peach' },
  sushi: { illustration: 'sushi', tint: 'rose' },
  japanese: { illustration: 'bento', tint: 'rose' },
  curry: { illustration: 'curry', tint: 'lemon' },
  chinese: { illustration: 'dumpling', tint: 'rose' },
  korean: { illustration: 'stew', tint: 'peach' },
  southeast_asian: { illustration: 'chili', tint: 'mint' },
  italian: { illustration: 'pizza', tint: 'lilac' },
  burgers: { illustration: 'burger', tint: 'sky' },
  mexican: { illustration: 'taco', tint: 'mint' },
  mediterranean: { illustration: 'olive', tint: 'sky' },
  grill: { illustration: 'steak', tint: 'peach' },
  sandwiches: { illustration: 'sandwich', tint: 'sky' },
  cafe: { illustration: 'coffee', tint: 'lemon' },
  vegetarian: { illustration: 'salad', tint: 'mint' },
  halal: { illustration: 'flatbread', tint: 'lilac' },
  restaurant: { illustration: 'plate', tint: 'peach' },
};
