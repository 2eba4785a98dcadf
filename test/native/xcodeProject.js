import {posix} from 'node:path';
import xcode from 'xcode';

export const PBXPROJ = 'ios/Afterwant.xcodeproj/project.pbxproj';

const parsed = xcode.project(PBXPROJ).parseSync().hash.project;
const unquote = (_, value) =>
  typeof value === 'string' ? value.replace(/^"(.*)"$/s, '$1') : value;

/** Every object of the Xcode project, by its id. */
export const objects = JSON.parse(
  JSON.stringify(Object.assign({}, ...Object.values(parsed.objects))),
  unquote,
);
const project = objects[parsed.rootObject];

function locate(id, folder) {
  const {children, path = '', sourceTree} = objects[id];
  const place = posix.join(folder, path);
  // CocoaPods and the build make these later.
  if (path === 'Pods' || sourceTree !== '<group>') {
    return [];
  }
  return children
    ? children.flatMap(({value}) => locate(value, place))
    : [[id, place]];
}

export const pathsById = Object.fromEntries(locate(project.mainGroup, 'ios'));
export const follow = references => references.map(({value}) => objects[value]);

const settingsOf = (owner, configuration) =>
  follow(objects[owner.buildConfigurationList].buildConfigurations).find(
    ({name}) => name === configuration,
  ).buildSettings;

export function targetNamed(name) {
  const target = follow(project.targets).find(
    candidate => candidate.name === name,
  );
  const phases = follow(target.buildPhases);
  const filesOf = kind =>
    follow(phases.find(({isa}) => isa === kind).files).map(
      ({fileRef}) => pathsById[fileRef],
    );
  return {
    ...target,
    phases,
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
    settings: configuration => ({
      ...settingsOf(project, configuration),
      ...settingsOf(target, configuration),
    }),
  };
}
