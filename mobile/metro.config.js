const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// styled-components requires the whole of React Native, which would put all of it in the first script.
config.resolver.resolveRequest = (context, name, platform) => {
  const isStyled = /node_modules.styled-components/.test(context.originModulePath);
  return platform === 'web' && name === 'react-native' && isStyled
    ? { type: 'sourceFile', filePath: require.resolve('./theme/styled-primitives.ts') }
    : context.resolveRequest(context, name, platform);
};

module.exports = config;
