import { Client } from 'pg';

import { E2E_DATABASE_URL } from './servers';

/** Stores one anonymous view of `owner` per age in `agesInDays`. The API can only record today's. */
export async function insertProfileViews(owner, agesInDays) {
  const client = new Client({ connectionString: E2E_DATABASE_URL });
  await client.connect();
  try {
    await client.query(
      `INSERT INTO profile_views (profile_id, view_date, viewed_at)
       SELECT $1, (now() AT TIME ZONE $2)::date - age, now() - make_interval(days => age)
       FROM unnest($3::int[]) AS age`,
      [owner.id, owner.timeZone, agesInDays],
    );
  } finally {
    await client.end();
  }
}
