// Readers of the projects that `expo prebuild` generates in a scratch project.
import configPlugins from "expo/config-plugins.js";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const { AndroidConfig, IOSConfig } = configPlugins;
const APP_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
const LIBRARY_MANIFEST_PATHS = [
  "android/src/main/AndroidManifest.xml",
  "android/src/main/AndroidManifestNew.xml",
  "android/src/release/AndroidManifest.xml",
  "ReactAndroid/src/main/AndroidManifest.xml",
];

async function readManifest(manifestPath) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest;
}

function listLibraryManifestPaths(project) {
  const { packages } = JSON.parse(
    readFileSync(project.resolvePath("package-lock.json")),
  );
  return Object.keys(packages)
    .flatMap((packagePath) =>
      LIBRARY_MANIFEST_PATHS.map((manifestPath) =>
        project.resolvePath(packagePath, manifestPath),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .filter((manifestPath) =>
      readFileSync(manifestPath).includes("uses-permission"),
    );
}

export async function readAndroidApplication(project) {
  const manifest = await readManifest(project.resolvePath(APP_MANIFEST_PATH));
  return manifest.application[0];
}

/** Returns the permissions of the app and of every npm package, less those that the app removes. */
export async function listMergedAndroidPermissions(project) {
  const manifestPaths = [
    project.resolvePath(APP_MANIFEST_PATH),
    ...listLibraryManifestPaths(project),
  ];
  const manifests = await Promise.all(manifestPaths.map(readManifest));
  const declarations = manifests
    .flatMap((manifest) => manifest["uses-permission"] ?? [])
    .map((element) => element.$);
  const permissions = new Set(
    declarations.map((attributes) => attributes["android:name"]),
  );
  for (const attributes of declarations)
    if (attributes["tools:node"] === "remove")
      permissions.delete(attributes["android:name"]);
  return [...permissions].sort();
}

export function resolveIosPath(project, relativePath) {
  return path.join(
    IOSConfig.Paths.getSourceRoot(project.resolvePath()),
    relativePath,
  );
}

/** Returns the PBXFileReference of each file that Xcode copies into the app bundle. */
export function listIosResources(project) {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.resolvePath());
  const buildFiles = xcodeProject.pbxBuildFileSection();
  const fileReferences = xcodeProject.pbxFileReferenceSection();
  return xcodeProject
    .pbxResourcesBuildPhaseObj(xcodeProject.getFirstTarget().uuid)
    .files.map(({ value }) => fileReferences[buildFiles[value].fileRef]);
}

function readEntries(filePath, entryPattern) {
  const matches = readFileSync(filePath, "utf8").matchAll(entryPattern);
  return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
}

export function readDefaultPermissionTexts(project) {
  return readEntries(
    resolveIosPath(project, "Info.plist"),
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  );
}

export function readLocalizedPermissionTexts(project, language) {
  return readEntries(
    resolveIosPath(project, `Supporting/${language}.lproj/InfoPlist.strings`),
    /^"?(\w+UsageDescription)"? = "(.*)";$/gm,
  );
}
