const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * expo/fetch uses iOS's shared URL cache, which may write a reply to disk with its request, key
 * included, and passes it no cache policy. Android needs nothing: OkHttp obeys a request's no-store.
 */
module.exports = function withoutHttpCache(config) {
  return withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'midwatch-no-http-cache',
      comment: '//',
      src: project.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return project;
  });
};
