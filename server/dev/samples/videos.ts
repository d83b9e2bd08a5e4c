import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../src/clock.js';
import { drawClassroom } from './editorialDrawings.js';
import { attachSvgImages, type SampleContext } from './sampleContext.js';

const VIDEOS = [
  {
    level: 'N5',
    title: 'Tự giới thiệu trong ngày đầu đi làm',
    description:
      'Bốn câu để chào đồng nghiệp mới.\n\nはじめまして。ベトナムから来ました。どうぞよろしくお願いします。',
    svgs: [drawClassroom('#fde7d2', '#c2306b')],
  },
  {
    level: 'N4',
    title: 'Cho và nhận: あげる, くれる, もらう',
    description: 'Ai cho ai? Phân biệt ba động từ qua ví dụ: 先輩が仕事を教えてくれました。',
    svgs: [drawClassroom('#dcebfb', '#245fc4')],
  },
  {
    level: 'N3',
    title: 'Gọi điện xin nghỉ khi bị ốm',
    description: 'Mẫu câu lịch sự: 熱があるので、今日は休ませていただけませんか。',
    svgs: [drawClassroom('#e3f3e8', '#d98a00')],
  },
  {
    level: 'N2',
    title: 'Kính ngữ trong email công việc',
    description: 'Cách mở đầu và kết thúc một email.',
    svgs: [],
  },
  { level: 'other', title: 'Luyện phát âm つ, ざ và trường âm', description: '', svgs: [] },
];

/** The YouTube ids are invented, so these videos do not play. */
export async function seedVideos(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  for (const [index, { level, title, description, svgs }] of VIDEOS.entries()) {
    const id = randomUUID();
    const publishedAt = addMilliseconds(clock.now(), -(index * 2 + 1) * DAY_MS);
    await database.query(
      `INSERT INTO videos (id, level, title, video_id, description, published_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [id, level, title, `HasuSample${index}`, description, publishedAt],
    );
    await attachSvgImages(context, { targetId: id, ownerId: accountIds.moderator, svgs });
  }
}
