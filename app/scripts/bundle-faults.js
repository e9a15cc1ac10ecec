const path = require('node:path');

const NOT_FOR_PHONES = /^(dev|test|bench|server)\/|^(app|contract)\/.*\.test\./;
const REACT = /(^|\/)node_modules\/react\/index\.js$/;

/** What is wrong with a bundle made of these source files. */
function findBundleFaults(sources, repositoryDir) {
  const files = sources.map(source =>
    path.relative(repositoryDir, source).replaceAll(path.sep, '/'),
  );
  const faults = files
    .filter(file => NOT_FOR_PHONES.test(file))
    .map(file => `holds ${file}, which must not ship.`);

  // Such a bundle compiles, and then fails at the first hook.
  const reacts = files.filter(file => REACT.test(file));
  if (reacts.length > 1) {
    faults.push(`holds more than one React: ${reacts.join(', ')}.`);
  }
  return faults;
}

module.exports = { findBundleFaults };
