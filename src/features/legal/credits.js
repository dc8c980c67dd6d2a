/** Third-party data, artwork and software in the app and its server, by section of Credits. */
export const CREDIT_SECTIONS = [
  {
    name: 'data',
    icon: 'location',
    credits: [
      { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
      { name: 'OurAirports', license: 'Unlicense', url: 'https://ourairports.com/data/' },
      { name: 'Unicode CLDR', license: 'Unicode License', url: 'https://cldr.unicode.org' },
    ],
  },
  {
    name: 'design',
    icon: 'color-palette',
    credits: [
      { name: 'Inter', license: 'SIL OFL 1.1', url: 'https://rsms.me/inter/' },
      { name: 'Ionicons', license: 'MIT', url: 'https://ionic.io/ionicons' },
      {
        name: 'Font Awesome Free',
        license: 'CC BY 4.0, SIL OFL 1.1',
        url: 'https://fontawesome.com',
      },
      { name: 'Simple Icons', license: 'CC0 1.0', url: 'https://simpleicons.org' },
    ],
  },
  {
    name: 'software',
    icon: 'code-slash',
    credits: [
      { name: 'React Native', license: 'MIT', url: 'https://reactnative.dev' },
      { name: 'Expo', license: 'MIT', url: 'https://expo.dev' },
      { name: 'NativeWind', license: 'MIT', url: 'https://www.nativewind.dev' },
      { name: 'TanStack Query', license: 'MIT', url: 'https://tanstack.com/query' },
      { name: 'i18next', license: 'MIT', url: 'https://www.i18next.com' },
      { name: 'Go', license: 'BSD-3-Clause', url: 'https://go.dev' },
      { name: 'Fiber', license: 'MIT', url: 'https://gofiber.io' },
      { name: 'GORM', license: 'MIT', url: 'https://gorm.io' },
      { name: 'PostgreSQL', license: 'PostgreSQL License', url: 'https://www.postgresql.org' },
    ],
  },
];
