const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so print fonts and layout code cost nothing at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// Paper asks for the whole icon font; it gets our subset.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('vector-icons/MaterialCommunityIcons')
    ? { type: 'sourceFile', filePath: require.resolve('./app/style/IconFont.js') }
    : context.resolveRequest(context, name, platform)

module.exports = config
