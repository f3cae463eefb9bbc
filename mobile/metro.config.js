const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// styled-components requires the whole of React Native, which would put all of it in the first script.
config.resolver.resolveRequest = (context, name, platform) => {
  const isFromStyled = /node_modules.styled-components/.test(context.originModulePath);
  return platform === 'web' && isFromStyled && name.startsWith('react-native')
    ? { type: 'sourceFile', filePath: require.resolve('./theme/styled-primitives.ts') }
    : context.resolveRequest(context, name, platform);
};

module.exports = config;
