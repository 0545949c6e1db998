module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest cannot run import(), by which screens and languages are loaded.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
