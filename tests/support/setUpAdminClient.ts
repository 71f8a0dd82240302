import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import {
  createAdminClient,
  type AdminClient,
} from '../../dev/stack/createAdminClient';
import { clearProject } from '../../dev/stack/clearProject';

/**
 * Call once at the top of a test file. Returns firebase-admin on a project of
 * that file's own, whose documents and accounts are deleted after each test.
 */
export function setUpAdminClient(): AdminClient & { projectId: string } {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const client = createAdminClient(projectId);

  afterEach(() => clearProject(projectId));
  afterAll(() => deleteApp(client.app));

  return { ...client, projectId };
}
