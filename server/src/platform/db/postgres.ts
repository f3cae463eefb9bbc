import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import type { Connection } from './database';

export function connectPostgres(options: pg.PoolConfig, log: Log): Connection {
  const pool = new pg.Pool({
    min: 1,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...options,
  });
  // An unheard error event ends the process; the query that was running fails by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ error }, 'database connection lost'));
  });

  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle never returns a connection whose BEGIN failed, which would drain the pool at a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(work, config);
    } finally {
      client.release();
    }
  };

  return {
    db,
    isEmbedded: false,
    executeSql: (text, values) => pool.query(text, values),
    applyMigrations: (migrationsFolder) => migrate(db, { migrationsFolder }),
    close: () => pool.end(),
  };
}
