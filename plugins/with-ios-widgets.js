const fs = require("node:fs");
const path = require("node:path");

const { default: plist } = require("@expo/plist");
const { IOSConfig, withPlugins, withXcodeProject } = require("expo/config-plugins");

const { FONT_FILES, WIDGET_KINDS, WIDGET_NAMES, WIDGET_STRINGS } = require("./app-constants");

/** The name that expo-widgets gives to the extension's target, group and directory. */
const TARGET_NAME = "ExpoWidgetsTarget";
const STRING_CATALOG_FILE_NAME = "Localizable.xcstrings";
const FONT_FILE_NAMES = FONT_FILES.map((fontFile) => path.basename(fontFile));

/** SwiftUI uses the English names in the widget gallery as keys into this catalog. */
function writeStringCatalog(targetDirectory) {
  const strings = {};
  for (const kind of WIDGET_KINDS) {
    for (const field of ["title", "description"]) {
      const english = WIDGET_STRINGS.en[kind][field];
      const portuguese = WIDGET_STRINGS.pt[kind][field];
      strings[english] = {
        localizations: {
          en: { stringUnit: { state: "translated", value: english } },
          pt: { stringUnit: { state: "translated", value: portuguese } },
        },
      };
    }
  }
  const catalog = { sourceLanguage: "en", strings, version: "1.0" };
  fs.writeFileSync(path.join(targetDirectory, STRING_CATALOG_FILE_NAME), JSON.stringify(catalog));
}

function installFonts(projectRoot, targetDirectory) {
  for (const fontFile of FONT_FILES) {
    const outputPath = path.join(targetDirectory, path.basename(fontFile));
    fs.copyFileSync(path.join(projectRoot, fontFile), outputPath);
  }
  const infoPlistPath = path.join(targetDirectory, "Info.plist");
  const infoPlist = plist.parse(fs.readFileSync(infoPlistPath, "utf8"));
  fs.writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: FONT_FILE_NAMES }));
}

function linkResources(project) {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  if (!project.buildPhase("Resources", targetUuid)) {
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  }
  project.addKnownRegion("pt");
  for (const filepath of [STRING_CATALOG_FILE_NAME, ...FONT_FILE_NAMES]) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath,
      isBuildFile: true,
    });
  }
  // The xcode package does not know this file type, and Xcode compiles the catalog by its type.
  const catalogReference = Object.values(project.pbxFileReferenceSection()).find((reference) =>
    reference.path?.includes(STRING_CATALOG_FILE_NAME),
  );
  catalogReference.lastKnownFileType = "text.json.xcstrings";
}

/** An extension cannot read the app's fonts or translations, and expo-widgets gives it none. */
function withExtensionResources(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    writeStringCatalog(targetDirectory);
    installFonts(projectRoot, targetDirectory);
    linkResources(modConfig.modResults);
    return modConfig;
  });
}

function withIosWidgets(config) {
  const options = {
    bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios.bundleIdentifier}`,
    widgets: WIDGET_KINDS.map((kind) => ({
      name: WIDGET_NAMES[kind],
      displayName: WIDGET_STRINGS.en[kind].title,
      description: WIDGET_STRINGS.en[kind].description,
      ios: { supportedFamilies: ["systemSmall", "systemMedium"], contentMarginsDisabled: true },
    })),
  };
  // Mods run in reverse order, so the resources are added after expo-widgets creates the target.
  return withPlugins(config, [withExtensionResources, ["expo-widgets", options]]);
}

module.exports = withIosWidgets;
