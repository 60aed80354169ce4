const defaultTheme = require('tailwindcss/defaultTheme');

const palette = require('./src/config/palette.json');
const widths = require('./src/config/widths.json');

const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).map(map));
const variables = colors => mapEntries(colors, ([name, value]) => [`--${name}`, value]);
const family = name => [name, 'system-ui', 'sans-serif'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    // These replace Tailwind's own scales, so a colour or size outside the theme has no class.
    colors: {
      transparent: 'transparent',
      ...mapEntries(palette.light, ([name]) => [name, `var(--${name})`]),
    },
    screens: { lg: `${widths.laptop}px` },
    // Text is in rem and space in px: larger text must not also widen the margins.
    fontSize: {
      tiny: ['0.75rem', '1rem'],
      small: ['0.8125rem', '1.125rem'],
      body: ['0.9375rem', '1.3125rem'],
      title: ['1.0625rem', '1.4375rem'],
      figure: ['1.375rem', '1.75rem'],
      display: ['1.75rem', '2.125rem'],
      hero: ['2.25rem', '2.75rem'],
    },
    spacing: mapEntries(defaultTheme.spacing, ([step, size]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
    // Phones pick a weight of a bundled font by its family name.
    fontWeight: {},
    extend: {
      fontFamily: {
        normal: family('Inter_400Regular'),
        semibold: family('Inter_600SemiBold'),
        bold: family('Inter_700Bold'),
      },
      borderRadius: { lg: '8px', xl: '12px', '2xl': '20px' },
      borderWidth: { field: '1.5px' },
      maxWidth: { form: `${widths.form}px`, page: `${widths.page}px`, wide: `${widths.wide}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
  ],
};
