import { getLoopbackUrl, PORTS } from '../settings';

/** Deletes every document and account of `projectId` from the emulators. */
export async function clearProject(projectId: string): Promise<void> {
  const projectPath = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    deleteResource(
      PORTS.firestore,
      `${projectPath}/databases/(default)/documents`,
    ),
    deleteResource(PORTS.auth, `${projectPath}/accounts`),
  ]);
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
