import fc from 'fast-check';
import { ORIGIN, buildRoute, getPoint } from '../../../test/routeBuilders';
import { containsPlaceName } from './nameMatching';
import { redactRoute } from './redaction';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const nameArbitrary = fc
  .oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.string({
      unit: fc.constantFrom(..."aÉßＧ7 &'-()【】一店のパｶ김점ข้Ж🍜"),
    }),
  )
  .filter(name => name.trim() !== '');

describe('containsPlaceName', () => {
  it.each([
    [
      'case, width and punctuation',
      'Ramen Go',
      'Turn right at ＲＡＭＥＮ-ＧＯ',
    ],
    ['a missing space', 'Ramen Go', 'Left at RamenGo'],
    ['an added space', 'NoodleBox', 'Left at Noodle Box'],
    ['adjacent Japanese', 'Ramen Go', 'Ramen Goを右折'],
    ['a spelled-out umlaut', 'Grüner Löwe', 'Left at Gruener Loewe'],
    ['"and" for "&"', 'Salt & Sage', 'Left at Salt and Sage'],
    ['"&" for "und"', 'Topf und Pfanne', 'Left at Topf&Pfanne'],
    ['a missing apostrophe', 'Otter’s', 'Left at Otters'],
    ['an accent used as an apostrophe', 'Otter´s', "Left at Otter's"],
    ['a missing possessive', "Otter's", 'Left at Otter'],
    ['an added possessive', 'Otter', "Left at Otter's entrance"],
    ['Cyrillic case', 'Кафе «Ёлка»', 'Налево у ЕЛКА'],
    ['the kana script', 'らーめん椿', 'ラーメン椿を右折'],
    ['spacing and width in symbols', '! ! !', 'Left at ！！！'],
    ['half-width kana', 'ギョーザ館', 'ｷﾞｮｰｻﾞ館を右折'],
  ])('ignores %s', (_, placeName, text) => {
    expect(containsPlaceName(text, placeName)).toBe(true);
  });

  it.each([
    ['Café Müller (Altstadt)', 'Turn left at Cafe Muller'],
    ['Saffron - Market Street', 'Left at Saffron'],
    ['Saffron am Markt', 'Left at Saffron'],
    ['Golden Spoon Riverside', 'Left at Golden Spoon'],
    ['The Saffron Restaurant & Bar', 'Left at Saffron'],
    ['Best Thai Food | Baan Khao', 'Left at Baan Khao'],
    ['Pizzeria - Da Capo', 'Left at Da Capo'],
    ['The Ivy Soho Brasserie', 'Turn right toward The Ivy'],
    ['銀座青葉亭', '青葉亭を右折する'],
    ['一蘭 渋谷店', '一蘭の前を右折'],
    ['一蘭渋谷店', '一蘭の前を右折'],
    ['手打ちそば こだま屋 本店', 'こだま屋を右折'],
    ['【個室】こだま屋【駅前/そば】', 'こだま屋を右折'],
    ['焼肉「こだま屋」', 'こだま屋を右折'],
    ['椿(つばき)', 'つばきを右折'],
    ['椿 Tsubaki', 'Left at Tsubaki'],
    ['椿 Tsubaki', '椿の前を右折'],
    ['Tsubaki (椿)', '椿の前を右折'],
    ['Самовар / Samovar', 'Left at Samovar'],
    ['달빛식당 강남점', '달빛식당에서 우회전'],
    ['บ้านข้าว สาขาสยาม', 'เลี้ยวซ้ายที่บ้านข้าวแล้วตรงไป'],
  ])('finds a short form of "%s" in "%s"', (placeName, text) => {
    expect(containsPlaceName(text, placeName)).toBe(true);
  });

  it.each([
    ['Saffron Soho', 'Turn right after saffron (on the left)'],
    ['Saffron Indian Grill', 'Turn left at Saffron onto Market Street'],
    ["Otto's Riverside Park", "Turn left at Otto's\nTake the stairs"],
  ])('finds the one-word brand of "%s" in %j', (placeName, text) => {
    expect(containsPlaceName(text, placeName)).toBe(true);
  });

  it.each([
    ['EAT', 'Turn left onto Great New Street'],
    ['Ramen Go', 'Left onto Gold Street'],
    ['Q', 'Left onto Queen Street'],
    ['E', 'Left onto Queen Street'],
    ['5', 'Left onto 15th Street'],
    ['Мир', 'Налево на Владимирскую'],
    ['一蘭 渋谷店', '書店の前を右折'],
    ['パン', 'バン通りを右折'],
    ['!!!', 'Turn left'],
    ['', 'Turn left'],
    ['Ramen Go', ''],
  ])('does not find "%s" in "%s"', (placeName, text) => {
    expect(containsPlaceName(text, placeName)).toBe(false);
  });

  it.each(['椿', 'Q', 'E', 'The Kitchen', '!!!', '&', '🍜'])(
    'finds the minimal name "%s"',
    placeName => {
      expect(containsPlaceName(`Left at ${placeName}.`, placeName)).toBe(true);
    },
  );

  it('finds any name that a text quotes', () => {
    fc.assert(
      fc.property(nameArbitrary, name => {
        expect(
          containsPlaceName(`Turn left at ${name} onto Oak Lane`, name),
        ).toBe(true);
      }),
    );
  });
});

describe('redactRoute', () => {
  const route = buildRoute([ORIGIN, getPoint(200, 0), getPoint(200, 300)]);
  const place = { ...getPoint(200, 300), name: 'Ramen Go' };

  function redactTurn(instruction: string, name = place.name) {
    const steps = route.steps.map(step => ({ ...step, instruction }));

    return redactRoute({ ...route, steps }, { ...place, name }).steps[1];
  }

  it('leaves a route that does not identify the place unchanged', () => {
    expect(redactRoute(route, place)).toStrictEqual(route);
  });

  it('removes text that contains the name and keeps the maneuver', () => {
    expect(redactTurn('Turn right at Ramen Go')).toEqual({
      ...route.steps[1],
      instruction: '',
      isRedacted: true,
    });
  });

  it.each([
    [100, ''],
    [101, 'Turn right onto Street 2'],
  ])(
    'gives a maneuver %d m from the place the text "%s"',
    (distanceM, expectedText) => {
      const { steps } = redactRoute(route, {
        ...place,
        ...getPoint(200, distanceM),
      });

      expect(steps[1]?.instruction).toBe(expectedText);
    },
  );

  it('removes the text of a first step that starts near the place', () => {
    const { steps } = redactRoute(route, { ...place, ...getPoint(0, 90) });

    expect(steps[0]?.instruction).toBe('');
  });

  it.each([
    ['Turn right\nPass by Oak Bank (on the left in 40 m)', 'Turn right'],
    ['Turn right\nPass by Ramen Go (on the left)', 'Turn right'],
    ['右折する\nこだま銀行を通過する（左側）', '右折する'],
  ])('drops the landmark line of %j', (instruction, expectedText) => {
    expect(redactTurn(instruction)?.instruction).toBe(expectedText);
  });

  it('keeps other additional lines', () => {
    const instruction = 'Turn right\nCross the bridge';

    expect(redactTurn(instruction)?.instruction).toBe(instruction);
  });

  it.each(['Turn right\nTake the stairs', '右折する\n階段を上る'])(
    'keeps the stairs of %j although its text is removed',
    instruction => {
      expect(redactTurn(`Ramen Go: ${instruction}`)).toMatchObject({
        instruction: '',
        hasStairs: true,
      });
    },
  );

  it('removes only the warnings that contain the name', () => {
    const warnings = ['Use caution', 'Ramen Go is on a private road'];

    expect(redactRoute({ ...route, warnings }, place).warnings).toEqual([
      'Use caution',
    ]);
  });

  it('removes text that contains any name on any line', () => {
    fc.assert(
      fc.property(
        nameArbitrary,
        fc.constantFrom(' at ', '\n'),
        (name, separator) => {
          expect(
            redactTurn(`Turn right${separator}${name} ahead`, name)
              ?.instruction,
          ).toBe('');
        },
      ),
    );
  });
});
