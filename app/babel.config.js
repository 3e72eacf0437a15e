const path = require('node:path')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        root: [path.join(__dirname, 'src')],
        // A module may exist only as twins. Its import is left with no ending.
        extensions: ['.ios.js', '.js'],
        stripExtensions: ['.ios.js', '.js'],
        alias: { '#protocol': path.join(__dirname, '../protocol') }
      }
    ],
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin'
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } }
}
