import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import {
  createAdminClient,
  type AdminClient,
} from '../../dev/stack/createAdminClient';
import { getLoopbackUrl, PORTS } from '../../dev/settings';

/**
 * Call once at the top of a test file. Returns firebase-admin on a project of
 * that file's own, whose documents and accounts are deleted after each test.
 */
export function setUpAdminClient(): AdminClient & { projectId: string } {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const client = createAdminClient(projectId);
  const projectPath = `emulator/v1/projects/${projectId}`;

  afterEach(() =>
    Promise.all([
      deleteResource(
        PORTS.firestore,
        `${projectPath}/databases/(default)/documents`,
      ),
      deleteResource(PORTS.auth, `${projectPath}/accounts`),
    ]),
  );
  afterAll(() => deleteApp(client.app));

  return { ...client, projectId };
}

async function deleteResource(
  port: number,
  resourcePath: string,
): Promise<void> {
  const response = await fetch(`${getLoopbackUrl(port)}/${resourcePath}`, {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `DELETE ${resourcePath} returned ${response.status}: ${body}`,
    );
  }
}
