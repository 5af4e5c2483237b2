const { testEnvironment } = require('@react-native/jest-preset');

// Node frees a worker's large heap more slowly than Jest waits for its exit. This skips
// that step. The event needs an empty event loop, so a leaked handle is still reported.
process.once('beforeExit', code => process.exit(code));

module.exports = require(testEnvironment);
