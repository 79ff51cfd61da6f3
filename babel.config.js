module.exports = api =>
  // Jest has no style sheet for NativeWind to apply.
  api.env('test')
    ? {
        presets: ['module:@react-native/babel-preset'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          'react-native-worklets/plugin',
        ],
      }
    : {
        presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
        plugins: ['@babel/plugin-transform-export-namespace-from'],
      };
