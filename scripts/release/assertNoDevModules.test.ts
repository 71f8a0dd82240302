import path from 'node:path';
import { assertNoDevModules } from './assertNoDevModules';
import { ROOT_DIRECTORY } from '../paths';

test.each(['dev/settings.ts', path.join(ROOT_DIRECTORY, 'dev/settings.ts')])(
  'rejects the dev module %s',
  modulePath => {
    expect(() =>
      assertNoDevModules('ios', ['mobile/index.js', modulePath]),
    ).toThrow(`The ios bundle contains dev modules: ${modulePath}`);
  },
);

test('accepts a dependency that has its own dev directory', () => {
  expect(() =>
    assertNoDevModules('ios', ['node_modules/library/dev/index.js']),
  ).not.toThrow();
});
