import { SMALL_SCREEN, STANDARD_SCREEN } from '../browser/openPhone';
import { startPhoneHost } from '../browser/startPhoneHost';
import { runCommand } from '../stack/runCommand';
import { ensureStack } from '../stack/startStack';
import { captureScene } from './captureScene';
import { loadScenes } from './loadScenes';

// Each argument is a regular expression for the names of the PNG files.
runCommand(async addCleanup => {
  const filter = new RegExp(process.argv.slice(2).join('|'));
  const captures = loadScenes()
    .flatMap(scene =>
      [STANDARD_SCREEN, SMALL_SCREEN].map(viewport => ({
        scene,
        viewport,
        name: `${scene.name}-${viewport.width}`,
      })),
    )
    .filter(({ name }) => filter.test(name));
  if (captures.length === 0) {
    throw new Error(`No scene matches ${filter}.`);
  }

  await ensureStack(addCleanup);
  const host = await startPhoneHost();
  addCleanup(host.close);
  let failedCount = 0;
  for (const { scene, viewport, name } of captures) {
    const problems = await captureScene(host, scene, viewport).catch(error => [
      String(error),
    ]);
    console.log(
      `${problems.length > 0 ? 'FAIL' : 'ok  '} screenshots/${name}.png`,
    );
    problems.forEach(problem => console.log(`     ${problem}`));
    failedCount += Number(problems.length > 0);
  }
  if (failedCount > 0) {
    throw new Error(`${failedCount} of ${captures.length} screenshots failed.`);
  }
});
