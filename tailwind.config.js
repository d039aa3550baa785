const palettes = require('./src/constants/palettes.json');

// ThemeRoot assigns these variables from the active palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [token, `var(--${token})`]),
);

module.exports = {
  content: { relative: true, files: ['./App.jsx', './src/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },

    // Line heights of about 1.5 leave room for Devanagari and Arabic marks.
    fontSize: {
      title: ['30px', '44px'],
      header: ['20px', '30px'],
      figure: ['18px', '26px'],
      label: ['16px', '24px'],
      body: ['15px', '22px'],
      caption: ['13px', '19px'],
      badge: ['12px', '18px'],
      // A line height shifts the text of an iOS TextInput off centre.
      input: '17px',
    },
    extend: {
      // NativeWind's preset extends `sans`, which would win over `theme.fontFamily`.
      fontFamily: { sans: ['"Reddit Sans"', 'sans-serif'] },
      borderRadius: { card: '20px', hero: '24px', sheet: '32px' },
    },
  },
};
