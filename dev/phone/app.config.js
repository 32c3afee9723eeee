// A development build reads `extra` from Metro's manifest, not from the root app.config.ts.
module.exports = ({ config }) => ({
  ...config,
  extra: { hasAndroidMapsKey: !!process.env.ANDROID_MAPS_API_KEY },
});
