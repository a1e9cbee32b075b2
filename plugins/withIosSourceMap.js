const { withXcodeProject } = require('expo/config-plugins');

/** With a source map, Hermes keeps its debug information out of the bundle, as it does on Android. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    xcodeConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return xcodeConfig;
  });
};
