import { callFakeGoogle } from './fake-google';

/** The tests' logins share one Google project, whose quota would make them wait for each other. */
export default async function raiseProjectQuota(): Promise<void> {
  await callFakeGoogle('PUT', '/control/sheets-settings', { projectQuota: 100_000 });
}
