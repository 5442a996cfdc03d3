import configPlugins from "expo/config-plugins.js";
import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { TOWN_DIRECTORY } from "../paths.js";

const { IOSConfig, withDangerousMod, withPlugins, withXcodeProject } =
  configPlugins;

async function replaceTiles(outputDirectory) {
  await rm(outputDirectory, { recursive: true, force: true });
  await cp(path.join(TOWN_DIRECTORY, "tiles"), outputDirectory, {
    recursive: true,
  });
}

function withAndroidTiles(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await replaceTiles(
        path.join(platformProjectRoot, "app/src/main/assets/tiles"),
      );
      return modConfig;
    },
  ]);
}

// Xcode flattens a group into the bundle root, but keeps the subdirectories of a folder reference.
function addFolderReference(project, groupName, filepath) {
  if (project.hasFile(filepath)) return;
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    groupName,
    filepath,
    isBuildFile: true,
  });
  const fileReference = project.hasFile(filepath);
  fileReference.lastKnownFileType = "folder";
}

function withIosTiles(config) {
  return withXcodeProject(config, async (modConfig) => {
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    const tilesPath = `${projectName}/tiles`;
    await replaceTiles(path.join(platformProjectRoot, tilesPath));
    addFolderReference(modConfig.modResults, projectName, tilesPath);
    return modConfig;
  });
}

/** Ships town/tiles as `tiles/{z}/{x}/{y}.png` in Android's assets and at the root of the iOS bundle. */
export function withMapTiles(config) {
  return withPlugins(config, [withAndroidTiles, withIosTiles]);
}
