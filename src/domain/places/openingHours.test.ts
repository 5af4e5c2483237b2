import { findHoursLine, parseHoursLine } from './openingHours';
import { DAY_MS } from '../time';

const MONDAY_NOON_UTC_MS = Date.parse('2024-01-01T12:00:00Z');

describe('parseHoursLine', () => {
  it.each([
    ['Mon: 11:00–21:00', 'Mon', '11:00–21:00'],
    ['Monday: Closed', 'Monday', 'Closed'],
    [
      'Friday: 11:30\u202fAM\u2009–\u20092:00\u202fPM',
      'Friday',
      '11:30\u202fAM\u2009–\u20092:00\u202fPM',
    ],
    ['月曜日: 10時30分～15時00分', '月曜日', '10時30分～15時00分'],
    ['火曜日：定休日', '火曜日', '定休日'],
    ['Daily 11:00–21:00', '', 'Daily 11:00–21:00'],
  ])('separates the label from the hours in "%s"', (line, weekday, hours) => {
    expect(parseHoursLine(line)).toEqual({ weekday, hours });
  });
});

describe('findHoursLine', () => {
  const hoursText = ['Tue: 12:00–20:00', 'Sun: Closed', 'Mon: 11:00–21:00'];

  it.each([
    'Mon Tue Wed Thu Fri Sat Sun',
    'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    '月曜日 火曜日 水曜日 木曜日 金曜日 土曜日 日曜日',
  ])('finds each day by name, in any order: %s', labels => {
    const expectedHours = ['1–9', '2–9', '3–9', '4–9', '5–9', '6–9', '7–9'];
    const lines = labels
      .split(' ')
      .map((label, index) => `${label}: ${expectedHours[index]}`)
      .reverse();

    const hours = expectedHours.map(
      (_, index) =>
        findHoursLine(lines, MONDAY_NOON_UTC_MS + index * DAY_MS, 0)?.hours,
    );

    expect(hours).toEqual(expectedHours);
  });

  it.each([
    ['2024-01-01T14:59:59Z', 540, '11:00–21:00'],
    ['2024-01-01T15:00:00Z', 540, '12:00–20:00'],
    ['2024-01-01T07:59:59Z', -480, 'Closed'],
    ['2024-01-01T08:00:00Z', -480, '11:00–21:00'],
  ])(
    "uses the place's weekday at %s with an offset of %d minutes",
    (isoTime, utcOffsetMinutes, expectedHours) => {
      expect(
        findHoursLine(hoursText, Date.parse(isoTime), utcOffsetMinutes)?.hours,
      ).toBe(expectedHours);
    },
  );

  it.each(['2024-01-01T00:00:00', '2024-01-01T23:59:59'])(
    "uses the device's weekday at %s without an offset",
    localTime => {
      expect(findHoursLine(hoursText, Date.parse(localTime))?.hours).toBe(
        '11:00–21:00',
      );
    },
  );

  it.each([
    ['there are no lines', []],
    ['no line names today', ['Tuesday: 11:00–21:00']],
    ["today's line has no hours", ['Monday: ']],
  ])('is undefined when %s', (_, lines) => {
    expect(findHoursLine(lines, MONDAY_NOON_UTC_MS, 0)?.hours).toBeUndefined();
  });
});
