import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** Prefixes each scene's name with the name of its file. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap(fileName => {
    const { scenes }: { scenes: Scene[] } = require(
      path.join(SCENES_DIRECTORY, fileName),
    );
    return scenes.map(scene => ({
      ...scene,
      name: `${path.parse(fileName).name}-${scene.name}`,
    }));
  });
}
