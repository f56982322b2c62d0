import type { DataExport } from '@quadside/core/accounts';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { PERSONAL_DATA_SOURCES } from './sources';

export async function exportPersonalData(context: Context, user: SessionUser): Promise<DataExport> {
  const records: DataExport['records'] = {};
  for (const source of PERSONAL_DATA_SOURCES)
    Object.assign(records, await source.exportRecords(context, user));
  return { exportedAt: context.clock.now().toISOString(), records };
}
