import { insertNoBreakSpaces } from '../../src/ui/no-break-spaces';

test.each([
  ['23 Sep, 3 Oct', '23\u00a0Sep, 3\u00a0Oct'],
  ['19.–21. Sep', '19.–21.\u00a0Sep'],
  ['Marstall · evening', 'Marstall\u00a0· evening'],
  ['Zur Bratwurst', 'Zur Bratwurst'],
])('formats "%s" as "%s"', (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});
