import { createTypography, SYSTEM_FONT_FAMILY } from './typography';

test.each(['ja', 'zh-Hans'])('%s uses the system font at the same weight', (language) => {
  const { row } = createTypography(language);

  expect(row.fontFamily).toBe(SYSTEM_FONT_FAMILY);
  expect(row.fontWeight).toBe('600');
});

test('a Latin-script language uses the brand font', () => {
  expect(createTypography('pt-BR').row.fontFamily).toBe('Outfit_600SemiBold');
});
