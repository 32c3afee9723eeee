// Adds the map tiles to the Android assets and to the iOS bundle.
const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const DIRECTORY_NAME = 'map-tiles';

function copyTiles({ projectRoot, platformProjectRoot }, parentDirectory) {
  const outputDirectory = path.join(platformProjectRoot, parentDirectory, DIRECTORY_NAME);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.cpSync(path.join(projectRoot, 'assets', DIRECTORY_NAME), outputDirectory, { recursive: true });
}

function addAndroidTiles(config) {
  copyTiles(config.modRequest, 'app/src/main/assets');
  return config;
}

function addIosTiles(config) {
  const { projectName } = config.modRequest;
  const project = config.modResults;
  const filepath = `${projectName}/${DIRECTORY_NAME}`;
  copyTiles(config.modRequest, projectName);
  if (!project.hasFile(filepath)) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      project,
      isBuildFile: true,
    });
  }
  // Xcode's "folder" file type preserves the {z}/{x}/{y} hierarchy in the bundle.
  const fileReference = project.hasFile(filepath);
  fileReference.lastKnownFileType = 'folder';
  delete fileReference.explicitFileType;
  delete fileReference.fileEncoding;
  return config;
}

module.exports = function withMapTiles(config) {
  return withXcodeProject(withDangerousMod(config, ['android', addAndroidTiles]), addIosTiles);
};
