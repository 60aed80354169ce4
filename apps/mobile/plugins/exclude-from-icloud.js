const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

/** Unsent photos wait in Documents, which iOS would back up. AsyncStorage excludes itself. */
module.exports = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no launch method to extend');
    if (!contents.includes(EXCLUSION))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUSION}`);
    return mod;
  });
