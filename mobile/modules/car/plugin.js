const {
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withPodfile,
  withSettingsGradle,
} = require('expo/config-plugins');

// Autolinking looks only one level into modules/, so car-display is linked only by these lines.
const SEARCH_PATH = '../modules/car';

const START_FOR_CAR = `
extension AppDelegate {
  // Called by CarSceneDelegate. Expo starts React Native only when the phone's scene connects.
  @objc func startReactNativeForCar() {
    guard let factory = reactNativeFactory else { return }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
  }
}
`;

/** A plugin that replaces one piece of a generated file, and fails if the piece is not there. */
const replacing = (withFile, piece, replacement) => (config) =>
  withFile(config, (mod) => {
    const { path, contents } = mod.modResults;
    if (!contents.includes(piece)) {
      throw new Error(`The car display cannot be added: ${path} has no "${piece}".`);
    }
    mod.modResults.contents = contents.replace(piece, replacement);
    return mod;
  });

const withCarScene = (config) =>
  withInfoPlist(config, (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest;
    if (!manifest) {
      throw new Error(
        'The car display needs ios.enableSceneSupport, and its plugin listed before expo-build-properties.',
      );
    }
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...manifest.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Car',
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneDelegateClassName: 'CarSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

const withCarPlayEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-maps'] = true;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withCarScene,
    withCarPlayEntitlement,
    replacing(withAppDelegate, '\nclass ReactNativeDelegate', `${START_FOR_CAR}$&`),
    replacing(
      withPodfile,
      'use_expo_modules!',
      `$&(searchPaths: [File.expand_path('${SEARCH_PATH}', __dir__)])`,
    ),
    replacing(
      withSettingsGradle,
      'expoAutolinking.useExpoModules()',
      `expoAutolinking.searchPaths = [new File(rootDir, '${SEARCH_PATH}').canonicalPath]\n$&`,
    ),
  ]);
