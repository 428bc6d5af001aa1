/** A Jest transformer that makes an imported file evaluate to its path. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
