import type { Queryable } from '../../src/database/pool.js';
import { queryRow } from '../../src/database/query.js';
import { findCity } from '../../src/features/cities/cityList.js';

interface SampleAccount {
  email: string;
  displayName: string;
  cityId: string;
  bio: string;
  role?: 'moderator';
  banned?: true;
}

/** The first four are the test logins. The others fill the community. */
export const SAMPLE_ACCOUNTS = {
  member: {
    email: 'lan@hasu.example',
    displayName: 'Nguyễn Thị Lan',
    cityId: 'jp-tokyo',
    bio: 'Du học sinh năm hai ở Tokyo, đang ôn N2. Thích nấu ăn và đi dạo công viên.',
  },
  secondMember: {
    email: 'minh@hasu.example',
    displayName: 'Trần Văn Minh',
    cityId: 'jp-nagoya',
    bio: 'Kỹ năng đặc định ngành cơ khí, sang Nhật được 4 năm. Cuối tuần hay đá bóng.',
  },
  moderator: {
    email: 'moderator@hasu.example',
    displayName: 'Phạm Thu Hà',
    cityId: 'jp-osaka',
    bio: 'Phiên dịch viên, quản trị viên của Hasu.',
    role: 'moderator',
  },
  banned: {
    email: 'banned@hasu.example',
    displayName: 'Việc Nhẹ Lương Cao',
    cityId: 'jp-saitama',
    bio: '',
    banned: true,
  },
  student: {
    email: 'mai@hasu.example',
    displayName: 'Lê Ngọc Mai',
    cityId: 'vn-da-nang',
    bio: 'Sinh viên ngành tiếng Nhật, dự định du học vào tháng 10.',
  },
  engineer: {
    email: 'duc@hasu.example',
    displayName: 'Hoàng Anh Đức',
    cityId: 'jp-yokohama',
    bio: 'Kỹ sư phần mềm, N1. Sẵn lòng chia sẻ kinh nghiệm phỏng vấn.',
  },
  teacher: {
    email: 'yuki@hasu.example',
    displayName: '佐藤ゆき',
    cityId: 'jp-kawasaki',
    bio: '日本語教師です。ベトナム語を勉強しています。フォーが大好きです。',
  },
} satisfies Record<string, SampleAccount>;

export type AccountName = keyof typeof SAMPLE_ACCOUNTS;
export type AccountIds = Record<AccountName, string>;

/** Inserts the accounts that are missing, and returns the ids of all of them. */
export async function insertSampleAccounts(database: Queryable): Promise<AccountIds> {
  const entries = [];
  for (const [name, account] of Object.entries<SampleAccount>(SAMPLE_ACCOUNTS)) {
    const { email, displayName, cityId, bio, role = 'member', banned = false } = account;
    const { id } = await queryRow<{ id: string }>(
      database,
      `INSERT INTO users (email, display_name, city_id, country, bio, role, banned, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, now() - interval '200 days')
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id`,
      [email, displayName, cityId, findCity(cityId)?.country, bio, role, banned],
    );
    entries.push([name, id]);
  }
  return Object.fromEntries(entries);
}
