import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../src/clock.js';
import { upsertConversation } from '../../src/features/chat/conversationQueries.js';
import { insertMessage } from '../../src/features/chat/messageQueries.js';
import type { AccountName } from './accounts.js';
import { NOODLE_BOWL } from './forumDrawings.js';
import { attachSvgImages, type SampleContext } from './sampleContext.js';

type SampleMessage = [sender: AccountName, ageInMinutes: number, text: string, svg?: string];

/** The conversations of the account `member`, by the other account. */
const SAMPLE_CONVERSATIONS: [AccountName, SampleMessage[]][] = [
  [
    'secondMember',
    [
      [
        'member',
        1560,
        'Anh Minh ơi, cuối tuần này em xuống Nagoya. Anh biết quán phở nào ngon không ạ?',
      ],
      ['secondMember', 1548, 'Có quán gần ga Kanayama, đi bộ 5 phút thôi.'],
      ['secondMember', 1547, '', NOODLE_BOWL],
      ['member', 1540, 'Nhìn ngon quá! Trưa thứ Bảy anh rảnh không?'],
      ['secondMember', 14, 'Anh được nghỉ nhé. Hẹn em 11 giờ rưỡi ở cửa Bắc (北口).'],
      ['secondMember', 13, 'Tới nơi thì nhắn anh.'],
    ],
  ],
  [
    'teacher',
    [
      ['teacher', 320, 'ランさん、作文を読みました。とても自然な日本語でしたよ。'],
      ['member', 305, 'ありがとうございます！「は」と「が」がまだ難しいです。'],
      ['teacher', 290, '来週いっしょに練習しましょう。私にはベトナム語の発音を教えてください。'],
    ],
  ],
  [
    'student',
    [
      ['student', 4400, 'Chị ơi, tháng đầu ở Tokyo chị tiêu hết khoảng bao nhiêu ạ?'],
      ['member', 4380, 'Khoảng 12 vạn yên, tính cả tiền nhà. Em nhớ mang dư một chút nhé.'],
    ],
  ],
];

export async function seedChat(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  for (const [otherName, messages] of SAMPLE_CONVERSATIONS) {
    const otherUserId = accountIds[otherName];
    const conversationId = await upsertConversation(database, accountIds.member, otherUserId);
    for (const [sender, ageInMinutes, text, svg] of messages) {
      const ownerId = accountIds[sender];
      const targetId = await insertMessage(database, {
        conversationId,
        senderId: ownerId,
        clientId: randomUUID(),
        text,
        createdAt: addMilliseconds(clock.now(), -ageInMinutes * MINUTE_MS),
      });
      if (svg) await attachSvgImages(context, { targetId, ownerId, svgs: [svg], purpose: 'chat' });
    }
  }
}
