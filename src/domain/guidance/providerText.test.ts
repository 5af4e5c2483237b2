import { findStreetName, removeTurnPrefix } from './providerText';

it.each([
  ['Head north on Oak Lane toward Mill Road', 'Oak Lane'],
  ['Turn left onto Oak Lane', 'Oak Lane'],
  ['Head north toward Mill Road', null],
  ['Head north\nDestination will be on the left', null],
  ['けやき通りを北東に進む', 'けやき通り'],
  ['左折してけやき通りに入る', 'けやき通り'],
  ['', null],
])('finds in %j the street %j', (text, expectedName) => {
  expect(findStreetName(text)).toBe(expectedName);
});

it.each([
  ['Turn left onto Oak Lane', 'onto Oak Lane'],
  ['Turn left to stay on Oak Lane', 'Turn left to stay on Oak Lane'],
  ['左折してけやき通りに入る', 'けやき通りに入る'],
])('shortens "%s" to "%s"', (text, expectedText) => {
  expect(removeTurnPrefix(text)).toBe(expectedText);
});
