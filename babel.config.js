// Expo sets up its runtime when these are imported.
const EAGER_MODULES = ["expo", "expo-asset"];

// Every other module is evaluated when one of its exports is first used, so that the app starts
// without evaluating the screens and libraries that Home does not need.
const isLazyImport = (specifier) => !EAGER_MODULES.includes(specifier);

module.exports = { presets: [["babel-preset-expo", { lazyImports: isLazyImport }]] };
