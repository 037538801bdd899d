// Babel for Jest, with a cache that goes by content: the phone presets, and every checkout on a machine, share it.
const { createHash, randomUUID } = require('node:crypto')
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { join, relative } = require('node:path')

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex')

// What Babel's output depends on, besides the source.
const TOOLS = ['babel-jest', 'babel-preset-expo', 'react-native-worklets', '@babel/core']
const SETUP = hashOf(readFileSync(__filename), ...TOOLS.map(tool => require(`${tool}/package.json`).version))

exports.createTransformer = ({ platform }) => {
  const babels = new Map()
  function compile(source, path, options) {
    // Libraries load what they import when they first use it, as in the app, so most of their files are never compiled.
    const isLibrary = path.includes('node_modules')
    if (!babels.has(isLibrary)) {
      const babel = require('babel-jest').createTransformer({
        configFile: false,
        babelrc: false,
        presets: [['babel-preset-expo', { lazyImports: isLibrary && (() => true) }]],
        caller: { name: 'metro', bundler: 'jest', platform },
      })
      babels.set(isLibrary, babel)
    }
    const { code, map } = babels.get(isLibrary).process(source, path, options)
    return { code, map }
  }

  // Outside a release build, this variable is all that Babel fills in by platform.
  const getCacheKey = (source, path, { config, instrument }) =>
    hashOf(SETUP, relative(config.rootDir, path), source, instrument, source.includes('EXPO_OS') && platform)

  function process(source, path, options) {
    const folder = join(options.config.cacheDirectory, 'by-content')
    const file = join(folder, getCacheKey(source, path, options))
    if (existsSync(file)) return JSON.parse(readFileSync(file))
    const compiled = compile(source, path, options)
    const unfinished = `${file}.${randomUUID()}`
    mkdirSync(folder, { recursive: true })
    writeFileSync(unfinished, JSON.stringify(compiled))
    renameSync(unfinished, file)
    return compiled
  }

  return { getCacheKey, process }
}
