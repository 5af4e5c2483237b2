module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const needsFastRefresh = api.env('development') && isMetro;

  return {
    presets: ['babel-preset-expo'],
    // Metro 0.84 does not pass `hot`, so React Native's transformer omits this plugin.
    plugins: needsFastRefresh
      ? [['react-refresh/babel', { skipEnvCheck: true }]]
      : [],
  };
};
