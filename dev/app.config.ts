import rootConfig from '../app.json';

const { name, slug, version, scheme, userInterfaceStyle, platforms } = rootConfig.expo;

/** The root's identity, without the assets and plugins that only native builds use. */
export default {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms,
  web: { output: 'single', favicon: '../assets/logo.png' },
  experiments: { reactCompiler: true },
};
