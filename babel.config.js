module.exports = {
  // NativeWind's preset includes the Reanimated (Worklets) plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as name`, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
