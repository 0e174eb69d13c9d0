module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which React Native's preset leaves alone and Metro can't load.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
