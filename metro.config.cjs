const { getDefaultConfig } = require('expo/metro-config')
const { join } = require('node:path')

const DOMAIN = join(__dirname, 'app', 'domain')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so print fonts and layout code cost nothing at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

const ourFile = path => ({ type: 'sourceFile', filePath: require.resolve(path) })

config.resolver.resolveRequest = (context, name, platform) => {
  // Paper asks for the whole icon font; it gets our subset.
  if (name.endsWith('vector-icons/MaterialCommunityIcons')) return ourFile('./app/style/IconFont.js')
  // Plain Node loads the domain, so it can't have a web twin of its own.
  const isPrintFonts = name.endsWith('/faces.generated.js') && context.originModulePath.startsWith(DOMAIN)
  if (isPrintFonts && platform === 'web') return ourFile('./app/services/printFaces.web.js')
  return context.resolveRequest(context, name, platform)
}

module.exports = config
