module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which React Native's preset leaves alone and Metro can't load.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
