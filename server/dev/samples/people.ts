import { updatePosition } from '../../src/features/people/queries.js';
import { updateUser } from '../../src/features/users/queries.js';
import type { SampleContext } from './sampleContext.js';

const POSITIONS = [
  ['secondMember', { lat: 35.17, lng: 136.91 }],
  ['engineer', { lat: 35.47, lng: 139.62 }],
  ['teacher', { lat: 35.58, lng: 139.66 }],
  ['student', { lat: 16.06, lng: 108.21 }],
] as const;

const NEIGHBOURS = [
  ['bao@hasu.example', 'Đinh Quốc Bảo', 'jp-tokyo', 35.7, 139.7],
  ['linh@hasu.example', 'Võ Thùy Linh', 'jp-tokyo', 35.73, 139.72],
  ['kenta@hasu.example', '高橋けんた', 'jp-saitama', 35.86, 139.65],
];

/** The first test login has not opted in, and the moderator has opted in without a position. */
export async function seedPeople({ database, accountIds }: SampleContext): Promise<void> {
  await updateUser(database, accountIds.moderator, { discoverable: true });
  for (const [account, position] of POSITIONS) {
    await updateUser(database, accountIds[account], { discoverable: true });
    await updatePosition(database, accountIds[account], position);
  }
  for (const values of NEIGHBOURS) {
    await database.query(
      `INSERT INTO users (email, display_name, city_id, approx_lat, approx_lng, country, discoverable)
       VALUES ($1, $2, $3, $4, $5, 'JP', true) ON CONFLICT (email) DO NOTHING`,
      values,
    );
  }
}
