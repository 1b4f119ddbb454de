module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports, so that the bundle holds only the components in use.
  plugins: ['react-native-paper/babel'],
};
