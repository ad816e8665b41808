module.exports = {
  presets: ["babel-preset-expo"],
  // Imports only the Paper components in use. Paper's index would also bundle a 1.3 MB icon font.
  plugins: ["react-native-paper/babel"],
};
