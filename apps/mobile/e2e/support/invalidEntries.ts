import { randomUUID } from 'node:crypto';

/** Stores a quarry loading of 4 trips that lists no worker, which the API would refuse. */
export async function insertLoadingWithoutWorker(server, { businessId, uid }, date) {
  const id = randomUUID();
  await server.executeSql(
    `WITH business AS (UPDATE businesses SET last_version = last_version + 1 WHERE id = $1 RETURNING last_version)
     INSERT INTO entries (business_id, id, division, kind, date, trips, created_by, created_at, updated_at, version)
     SELECT $1, $2, 'quarry', 'loading', $3, 4, $4, now(), now(), last_version FROM business`,
    [businessId, id, date, uid],
  );
  return id;
}
