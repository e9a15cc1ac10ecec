import type { PositionInput, PositionReceipt } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { prepare } from '../../core/database/database';
import { shareRoundTrip } from '../../core/database/shared-round-trip';

interface Post {
  driverId: string;
  positions: (PositionInput | null)[];
}

// RETURNING sees only stored columns, so each post's rows are told apart by
// a receipt time that is one microsecond after the last post's.
const INSERT_POSTS = `
  WITH allowed AS (
    SELECT sent.*, ($1::uuid[])[post + 1] AS "driverId"
    FROM unnest($2::int[], $3::uuid[], $4::float8[], $5::float8[], $6::float8[], $7::float8[], $8::bigint[])
      AS sent (post, "tripId", lat, lng, "speedMps", heading, "atMs")
    CROSS JOIN LATERAL (
      SELECT FROM trip_holders h
      WHERE h."tripId" = sent."tripId" AND h."userId" = ($1::uuid[])[post + 1]
        AND h."acceptedAssignment" IS NOT NULL
      LIMIT 1
    ) holder
  ), stored AS (
    INSERT INTO vehicle_positions
      ("driverId", "tripId", lat, lng, "speedMps", heading, "recordedAt", "receivedAt")
    SELECT "driverId", "tripId", lat, lng, "speedMps", heading,
      to_timestamp("atMs" / 1000::float8), now() + post * interval '1 microsecond'
    FROM allowed ORDER BY "atMs", "driverId"
    ON CONFLICT DO NOTHING
    RETURNING "receivedAt"
  )
  SELECT post, 'allowed' AS tally, count(*) FROM allowed GROUP BY post
  UNION ALL
  SELECT extract(microseconds FROM "receivedAt" - now())::int, 'stored', count(*)
  FROM stored GROUP BY "receivedAt"`;

type Tally = 'allowed' | 'stored';

// Numbers and checked uuids need none of the quoting that the driver would spend time on.
const arrayLiteral = (values: (string | number)[]): string =>
  `{${values.join()}}`;

/** Stores positions, acknowledged after commit. Posts that arrive together share that commit. */
export function positionWriter(
  db: DataSource,
): (post: Post) => Promise<PositionReceipt> {
  const insertPosts = prepare<{ post: number; tally: Tally; count: number }>(
    db,
    INSERT_POSTS,
  );

  return shareRoundTrip(async (posts: Post[]) => {
    const valid = posts.map(({ positions }) =>
      positions.filter(row => row !== null),
    );
    const column = (
      read: (row: PositionInput, post: number) => string | number,
    ): string =>
      arrayLiteral(
        valid.flatMap((rows, post) => rows.map(row => read(row, post))),
      );
    const counted = await insertPosts(
      arrayLiteral(posts.map(post => post.driverId)),
      column((_, post) => post),
      column(row => row.tripId),
      column(row => row.lat),
      column(row => row.lng),
      column(row => row.speedMps ?? 'NULL'),
      column(row => row.heading ?? 'NULL'),
      column(row => Date.parse(row.recordedAt)),
    );
    const counts: Record<Tally, number[]> = { allowed: [], stored: [] };
    for (const { post, tally, count } of counted) counts[tally][post] = count;

    return posts.map(({ positions }, post) => {
      const allowed = counts.allowed[post] ?? 0;
      const stored = counts.stored[post] ?? 0;
      return {
        stored,
        duplicates: allowed - stored,
        skipped: positions.length - allowed,
      };
    });
  });
}
