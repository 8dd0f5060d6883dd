/** Applies the settings that the production and dev entries have in common. */
function applySharedMetroSettings(config) {
  // A DOM component's transform holds an absolute path, so two checkouts cannot share Metro's cache.
  config.cacheVersion = __dirname;
  config.resolver.assetExts.push('flac');
  // Modules load on first use, so start-up does not pay for the engraver or the importer.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { applySharedMetroSettings };
