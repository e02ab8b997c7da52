// The real library for tsx scripts. tsx applies no tsconfig paths inside node_modules, so the
// library's own require('react-native') is answered from the module cache instead.
require.cache[require.resolve('react-native')] = {
  loaded: true,
  exports: require('./reactNative'),
};

module.exports = require('react-native-sqlite-storage/sqlite.js');
