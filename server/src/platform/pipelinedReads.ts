import pg from 'pg';
import { type Database, getClientDatabase } from './database';

/** Holds a connection of the pool for as long as any read is using it. */
interface Pipeline {
  connection?: Promise<pg.PoolClient>;
  readCount: number;
}

type Read<Result> = (connection: Database) => Promise<Result>;

async function runOnPipeline<Result>(pool: pg.Pool, pipeline: Pipeline, read: Read<Result>) {
  pipeline.connection ??= pool.connect();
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

/**
 * Returns a function whose concurrent reads share `poolShare` of the pool's connections. PostgreSQL
 * answers them back to back, which costs less than waking one backend for each. A read waits for
 * those before it, so it must be short and take no lock. If `db` is a transaction, it runs there.
 */
export function createPipelinedReader({ poolShare }: { poolShare: number }) {
  const pipelinesByPool = new WeakMap<pg.Pool, Pipeline[]>();

  function getShortestPipeline(pool: pg.Pool): Pipeline {
    const length = Math.ceil(pool.options.max * poolShare);
    const pipelines = pipelinesByPool.get(pool) ?? Array.from({ length }, () => ({ readCount: 0 }));
    pipelinesByPool.set(pool, pipelines);
    return pipelines.reduce((shortest, next) =>
      next.readCount < shortest.readCount ? next : shortest,
    );
  }

  return function runRead<Result>(db: Database, read: Read<Result>): Promise<Result> {
    if (!(db.$client instanceof pg.Pool)) return read(db);
    return runOnPipeline(db.$client, getShortestPipeline(db.$client), read);
  };
}
