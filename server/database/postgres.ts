import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { databaseDown, DISK_FULL, diskFull } from './failures';

// PostgreSQL's error codes. Class 08 is a lost connection, 53 a lack of resources, 57 a shutdown.
const OUTAGE = /^(08|53|57)/;

type Failure = Error & { code?: string };

/** False for a fault in the query itself, which trying again would not fix. */
function isOutage(error: Failure): boolean {
  return !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code ?? '');
}

function refuse({ code, message }: Failure): never {
  console.error(`PostgreSQL failed: ${message || code}`);
  throw code === DISK_FULL ? diskFull() : databaseDown();
}

/** While PostgreSQL is away, requests are refused. New connections are made once it is back. */
export function postgresPool(connectionString: string): PostgresPool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 8000,
    query_timeout: 60_000,
  });
  // A lost connection is also announced as an event: by the pool if it was idle, and by the client
  // if it was in use. Unheard, either would end the process. The query that fails reports it.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return {
    async connect() {
      const client = await pool.connect().catch(refuse);
      let broken = false;
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query(text, values).catch((error: Failure) => {
          broken ||= isOutage(error);
          return broken ? refuse(error) : Promise.reject(error);
        });
      const release = (discard?: boolean): void => client.release(discard || broken);
      return { query, release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
