const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { otherSpelling } = require('./scripts/screensSpelling');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest(context, request, platform) {
      try {
        return context.resolveRequest(context, request, platform);
      } catch (error) {
        const respelled = otherSpelling(request);
        if (!respelled) {
          throw error;
        }
        return context.resolveRequest(context, respelled, platform);
      }
    },
  },
});
