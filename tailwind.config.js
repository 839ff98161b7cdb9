const colors = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/stand-ins/**/*.tsx'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family on native, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: {
      display: ['24px', '32px'],
      title: ['20px', '28px'],
      heading: ['18px', '24px'],
      label: ['15px', '22px'],
      body: ['14px', '20px'],
      detail: ['13px', '18px'],
      footnote: ['12px', '16px'],
    },
    extend: {
      fontFamily: {
        regular: ['PlusJakartaSans_400Regular'],
        semibold: ['PlusJakartaSans_600SemiBold'],
        mono: ['JetBrainsMono_400Regular'],
      },
    },
  },
};
