const { createHash } = require('node:crypto');
const path = require('node:path');

const babelJest = require('babel-jest');
const { version: presetVersion } = require('babel-preset-expo/package.json');

// Transforming React Native takes over a minute, and babel-jest repeats it in each checkout and
// after any edit of jest.config.js. This keys a package's file by its content and platform instead.
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey(source, filePath, options) {
      const relativePath = path.relative(options.config.rootDir, filePath);
      if (!relativePath.startsWith('node_modules')) {
        return transformer.getCacheKey(source, filePath, options);
      }
      const keyParts = [presetVersion, babelOptions, relativePath, source];
      return createHash('sha1').update(JSON.stringify(keyParts)).digest('hex');
    },
  };
};
