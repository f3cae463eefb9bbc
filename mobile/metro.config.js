const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const FROM_STYLED_COMPONENTS = /node_modules.styled-components/;
const REDUX_FAMILY = /^(@reduxjs\/toolkit|immer|redux|redux-thunk|reselect)(\/|$)/;

// In the browser a module runs when it is first used, which shortens the start.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

config.resolver.resolveRequest = (context, name, platform) => {
  if (platform !== 'web') return context.resolveRequest(context, name, platform);
  // It requires the whole of React Native, which would put all of that in the first script.
  if (name.startsWith('react-native') && FROM_STYLED_COMPONENTS.test(context.originModulePath)) {
    return { type: 'sourceFile', filePath: require.resolve('./theme/styled-primitives.ts') };
  }
  // An inlined import looks like a require, and would bring in a second, CommonJS copy.
  const isESMImport = context.isESMImport || REDUX_FAMILY.test(name);
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
};

module.exports = config;
