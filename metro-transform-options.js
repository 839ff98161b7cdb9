/**
 * With `inlineRequires`, a module is evaluated when one of its exports is first read, and not at
 * launch. A module that is needed for its side effect must be imported as `import 'name'`.
 */
module.exports = async function getTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};
