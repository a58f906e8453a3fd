module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['WONDERPIP_API_URL'] },
    ],
    // Must stay last, so that it serializes fully transformed worklets.
    'react-native-worklets/plugin',
  ],
};
