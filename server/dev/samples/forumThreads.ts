import type { ThreadInput } from '../../src/features/forum/schemas.js';
import type { AccountName } from './accounts.js';
import { MOUNT_FUJI, NOODLE_BOWL, SHRINE_GATE } from './forumDrawings.js';

export interface SampleThread extends Omit<ThreadInput, 'imageUrls'> {
  author: AccountName;
  ageHours: number;
  svgs?: string[];
  replies: [author: AccountName, body: string][];
  scamReporters?: AccountName[];
}

export const SAMPLE_THREADS: SampleThread[] = [
  {
    author: 'member',
    topic: 'work',
    ageHours: 3,
    title: 'Lần đầu phỏng vấn baito ở combini, cần chuẩn bị gì?',
    body: 'Thứ Bảy này mình có lịch 面接 ở cửa hàng tiện lợi gần ga. Mình đã viết 履歴書 rồi nhưng hơi run vì chưa quen dùng kính ngữ.\n\nHọ thường hỏi những câu gì, và có cần mặc vest không mọi người?',
    replies: [
      [
        'secondMember',
        'Không cần vest đâu, gọn gàng là được. Chắc chắn họ sẽ hỏi 週に何日働けますか và bạn đi đến cửa hàng mất bao lâu.',
      ],
      ['moderator', 'Em nhớ mang thẻ cư trú nhé. Họ sẽ xem dấu 資格外活動許可 ở mặt sau.'],
      ['member', 'Em cảm ơn anh chị nhiều ạ!'],
      [
        'teacher',
        '最後に「よろしくお願いいたします」と笑顔で言えれば大丈夫ですよ。頑張ってください！',
      ],
    ],
  },
  {
    author: 'secondMember',
    topic: 'life',
    ageHours: 9,
    svgs: [NOODLE_BOWL],
    title: 'Nấu phở bò bằng nguyên liệu mua ở siêu thị Nhật',
    body: 'Trời lạnh thèm phở quá nên mình thử nấu. Nước dùng ninh từ 牛すじ, thêm gừng nướng, quế và hoa hồi (八角). Thịt thì lấy loại thái mỏng để ăn しゃぶしゃぶ, chần tái rất ngon.\n\nCả nồi bốn bát hết khoảng 1.800 yên.',
    replies: [
      ['member', 'Nhìn ngon quá anh ơi! Rau mùi ở siêu thị ghi là パクチー đúng không ạ?'],
      ['secondMember', 'Đúng rồi em. Sau 8 giờ tối hay có tem 半額 đấy.'],
    ],
  },
  {
    author: 'student',
    topic: 'study',
    ageHours: 20,
    title: 'Phân biệt ようにする và ようになる thế nào cho dễ nhớ?',
    body: 'Em làm đề N4 cứ sai mãi hai mẫu này. Ví dụ câu 日本語が話せるようになりました thì vì sao không dùng しました được ạ?',
    replies: [
      [
        'engineer',
        'ようになる nói về sự thay đổi: trước không làm được, giờ làm được. ようにする là mình cố gắng duy trì một việc, như 毎日運動するようにしています.',
      ],
      ['teacher', '「なる」は変化、「する」は努力、と覚えるといいですよ。'],
      ['student', 'Em hiểu rồi ạ. ありがとうございます！'],
    ],
  },
  {
    author: 'engineer',
    topic: 'life',
    ageHours: 31,
    title: 'Kinh nghiệm thuê nhà: những khoản tiền đầu vào cần biết',
    body: 'Mình vừa chuyển nhà lần thứ ba nên ghi lại cho bạn nào cần:\n\n敷金: tiền cọc, được trả lại sau khi trừ phí sửa chữa.\n礼金: tiền lễ, không được trả lại.\n仲介手数料: phí môi giới.\n保証料: phí công ty bảo lãnh.\n\nTổng của mình bằng khoảng bốn tháng tiền nhà. Ngày nhận nhà nhớ chụp lại mọi vết xước.',
    replies: [['member', 'Đúng lúc em đang tìm phòng. Em lưu lại ngay ạ.']],
  },
  {
    author: 'banned',
    topic: 'work',
    ageHours: 40,
    scamReporters: ['secondMember', 'engineer'],
    title: 'Việc nhẹ tại nhà 3 man một ngày, không cần tiếng',
    body: 'Chỉ cần đặt cọc 5 man để giữ chỗ và gửi ảnh thẻ cư trú. Số lượng có hạn, nhắn tin ngay!',
    replies: [['engineer', 'Mọi người cẩn thận, việc làm đàng hoàng không bao giờ đòi đặt cọc.']],
  },
  {
    author: 'teacher',
    topic: 'study',
    ageHours: 55,
    title: '日本語とベトナム語で会話の練習をしませんか',
    body: 'Xin chào! 川崎で日本語を教えている佐藤です。ベトナム語を勉強して1年ですが、声調がとても難しいです。\n\n日曜日の午後、30分ずつ日本語とベトナム語で話しませんか。初級の方も歓迎です。',
    replies: [
      ['student', '参加したいです！ダナンに住んでいますが、オンラインでもいいですか。'],
      ['teacher', 'もちろんです。メッセージを送ってくださいね。'],
    ],
  },
  {
    author: 'member',
    topic: 'other',
    ageHours: 78,
    svgs: [MOUNT_FUJI, SHRINE_GATE],
    title: 'Đi ngắm núi Phú Sĩ trong ngày từ Tokyo',
    body: 'Cuối tuần rồi mình đi xe buýt từ Shinjuku đến hồ 河口湖, mất khoảng hai tiếng. Nên đi chuyến sớm vì buổi chiều mây hay che mất đỉnh núi. Quanh hồ có chỗ thuê xe đạp, tiện ghé đền luôn.',
    replies: [['student', 'Đẹp quá chị ơi! Sang Nhật em nhất định sẽ đi.']],
  },
  {
    author: 'secondMember',
    topic: 'work',
    ageHours: 110,
    title: 'Đọc bảng lương 給与明細: các khoản bị trừ là gì?',
    body: 'Nhiều em mới sang hỏi vì sao tiền về tay ít hơn hợp đồng. Phần 控除 thường gồm 健康保険 (bảo hiểm y tế), 厚生年金 (lương hưu), 雇用保険 (bảo hiểm việc làm) và 所得税 (thuế thu nhập). Từ năm thứ hai có thêm 住民税.\n\nMọi người nên giữ lại bảng lương từng tháng.',
    replies: [
      ['moderator', 'Bổ sung: cuối năm công ty phát 源泉徴収票, tờ này cũng cần giữ cẩn thận.'],
    ],
  },
  {
    author: 'student',
    topic: 'life',
    ageHours: 150,
    title: 'Sang Nhật tháng 10 nên mang theo những gì?',
    body: 'Em được mang 40 kg hành lý. Áo ấm và chăn thì nên mua ở Việt Nam hay sang đó mới mua ạ?',
    replies: [],
  },
  {
    author: 'moderator',
    topic: 'other',
    ageHours: 400,
    title: 'Chào mừng bạn đến với diễn đàn Hasu',
    body: 'Đây là nơi hỏi đáp về công việc, cuộc sống và việc học tiếng Nhật. Hãy chọn đúng chủ đề, đặt tiêu đề rõ ràng và đừng đăng ảnh giấy tờ cá nhân.\n\nNếu thấy bài có dấu hiệu lừa đảo, bạn hãy báo cáo để chúng mình xử lý nhé.',
    replies: [],
  },
];
