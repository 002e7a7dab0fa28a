module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports so that only the components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
