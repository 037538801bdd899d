// The exported web build links to its files relatively, so that it runs from any folder.
export default ({ config }) => (process.env.WEB_EXPORT ? { ...config, experiments: { baseUrl: '.' } } : config)
