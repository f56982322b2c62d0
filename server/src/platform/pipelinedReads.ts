import pg from 'pg';
import { type Database, getClientDatabase } from './database';

// The rest of the pool stays free for other work, however many reads are waiting.
const POOL_SHARE = 1 / 3;

/** Holds a connection of the pool for as long as any read is using it. */
interface Pipeline {
  connection?: Promise<pg.PoolClient>;
  readCount: number;
}

const pipelinesByPool = new WeakMap<pg.Pool, Pipeline[]>();

function getShortestPipeline(pool: pg.Pool): Pipeline {
  let pipelines = pipelinesByPool.get(pool);
  if (!pipelines) {
    const length = Math.ceil(pool.options.max * POOL_SHARE);
    pipelines = Array.from({ length }, () => ({ readCount: 0 }));
    pipelinesByPool.set(pool, pipelines);
  }
  return pipelines.reduce((shortest, next) =>
    next.readCount < shortest.readCount ? next : shortest,
  );
}

/**
 * Runs `read` on a connection that it shares with concurrent reads. PostgreSQL then answers them
 * back to back, which costs less than waking one backend for each. A read waits for those before
 * it, so it must be short and take no lock. If `db` is a transaction, `read` runs in it.
 */
export async function runPipelinedRead<Result>(
  db: Database,
  read: (connection: Database) => Promise<Result>,
): Promise<Result> {
  if (!(db.$client instanceof pg.Pool)) return read(db);

  const pipeline = getShortestPipeline(db.$client);
  pipeline.connection ??= db.$client.connect();
  pipeline.readCount++;
  let client: pg.PoolClient | undefined;
  try {
    client = await pipeline.connection;
    return await read(getClientDatabase(client));
  } finally {
    pipeline.readCount--;
    if (pipeline.readCount === 0) {
      pipeline.connection = undefined;
      client?.release();
    }
  }
}
