module.exports = api => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        // Unistyles wraps the views of each file that it processes, which adds work to every mount.
        // Only files that import it need that: not the rest of src/, and not Reanimated's views.
        exclude: filename => !!filename?.includes('node_modules'),
        plugins: [
          [
            'react-native-unistyles/plugin',
            { root: 'app', autoProcessImports: ['react-native-unistyles'] },
          ],
        ],
      },
    ],
  };
};
