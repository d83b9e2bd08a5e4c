import type { LegalTexts } from './documents.js';

export const vietnameseTexts: LegalTexts = {
  languageName: 'Tiếng Việt',
  contactHeading: 'Liên hệ đơn vị vận hành',
  documents: {
    terms: {
      title: 'Điều khoản sử dụng',
      sections: [
        {
          heading: 'Về Hasu',
          paragraphs: [
            'Hasu là ứng dụng từ điển và cộng đồng dành cho người Việt học tiếng Nhật hoặc sống tại Nhật Bản. Khi đăng nhập, bạn đồng ý với các điều khoản này và Quy tắc cộng đồng.',
          ],
        },
        {
          heading: 'Tài khoản',
          paragraphs: [
            'Bạn đăng nhập bằng mã được gửi đến email của mình. Đừng chia sẻ mã này với bất kỳ ai. Bạn chịu trách nhiệm về những gì được đăng từ tài khoản của mình.',
          ],
        },
        {
          heading: 'Nội dung của bạn',
          paragraphs: [
            'Nội dung bạn đăng vẫn thuộc về bạn. Bạn cho phép Hasu lưu trữ và hiển thị nội dung đó để vận hành dịch vụ. Chỉ đăng những gì bạn có quyền đăng.',
            'Hasu không chấp nhận nội dung phản cảm và hành vi quấy rối. Quản trị viên có thể ẩn nội dung và hạn chế tài khoản vi phạm Quy tắc cộng đồng.',
          ],
        },
        {
          heading: 'Việc làm và mua bán',
          paragraphs: [
            'Hasu không phải là bên tuyển dụng, môi giới hay bên bán, và không xử lý thanh toán. Hãy tự kiểm tra thông tin trước khi ký hợp đồng hoặc chuyển tiền.',
          ],
        },
        {
          heading: 'Thông tin chỉ để tham khảo',
          paragraphs: [
            'Nghĩa của từ, tỷ giá, giá vàng, dự báo thời tiết và lời khuyên của thành viên có thể sai hoặc đã cũ. Với visa, thuế và các vấn đề pháp lý, hãy hỏi cơ quan có thẩm quyền.',
          ],
        },
        {
          heading: 'Thay đổi',
          paragraphs: [
            'Dịch vụ và các điều khoản này có thể thay đổi. Trang này luôn là bản đang có hiệu lực. Bạn có thể xóa tài khoản bất cứ lúc nào.',
          ],
        },
      ],
    },
    rules: {
      title: 'Quy tắc cộng đồng',
      sections: [
        {
          heading: 'Tôn trọng nhau',
          paragraphs: [
            'Không xúc phạm, đe dọa, quấy rối hay phân biệt vùng miền, quốc tịch, giới tính, tôn giáo. Không đăng nội dung khiêu dâm hoặc bạo lực. Nghiêm cấm mọi nội dung xâm hại trẻ em.',
          ],
        },
        {
          heading: 'Không lừa đảo, không phạm pháp',
          paragraphs: [
            'Không mua bán tài khoản ngân hàng, SIM, giấy tờ, hàng giả hay hàng cấm. Không mời chào chuyển tiền chui, làm việc trái phép hoặc yêu cầu đặt cọc để nhận việc.',
          ],
        },
        {
          heading: 'Trung thực',
          paragraphs: [
            'Chỉ đánh giá những nơi bạn đã thực sự trải nghiệm. Tin tuyển dụng và rao vặt phải có thật, ghi rõ điều kiện. Không mạo danh, không đăng tin rác.',
          ],
        },
        {
          heading: 'Giữ gìn sự riêng tư',
          paragraphs: [
            'Không đăng thông tin cá nhân của người khác. Hãy che thẻ cư trú, hộ chiếu và My Number trong ảnh.',
          ],
        },
        {
          heading: 'Báo cáo và chặn',
          paragraphs: [
            'Bạn có thể báo cáo nội dung vi phạm và chặn bất kỳ thành viên nào. Nội dung bị ba thành viên báo cáo sẽ tạm ẩn cho đến khi quản trị viên xem xét.',
            'Tài khoản bị hạn chế vẫn đọc được nhưng không thể đăng bài hay nhắn tin. Nếu bạn cho rằng quyết định chưa đúng, hãy liên hệ theo địa chỉ bên dưới.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Chính sách quyền riêng tư',
      sections: [
        {
          heading: 'Dữ liệu Hasu lưu',
          paragraphs: [
            'Email dùng để đăng nhập; hồ sơ bạn điền; bài đăng, ảnh, tin nhắn và báo cáo bạn gửi; từ vựng, tiến độ học, các mục đã lưu, danh sách chặn và cài đặt của bạn.',
            'Để chống lạm dụng, mã băm của địa chỉ IP và email được lưu trong vài giờ khi bạn yêu cầu mã đăng nhập. Hasu không có quảng cáo, không dùng công cụ theo dõi và không bán dữ liệu.',
          ],
        },
        {
          heading: 'Ai nhìn thấy gì',
          paragraphs: [
            'Tên hiển thị, ảnh đại diện, thành phố, lời giới thiệu và bài đăng của bạn là công khai. Thành viên khác không bao giờ thấy email hay tọa độ của bạn.',
            'Tin nhắn và ảnh trong cuộc trò chuyện chỉ hiển thị cho hai người tham gia; quản trị viên chỉ xem được tin nhắn bị báo cáo. Tin nhắn được lưu trên máy chủ và không được mã hóa đầu cuối.',
          ],
        },
        {
          heading: 'Vị trí và ảnh',
          paragraphs: [
            'Nếu bạn cho phép, vị trí thiết bị được gửi đến máy chủ để tính khoảng cách. Vị trí chỉ được lưu khi bạn bật hiển thị với người ở gần, được làm tròn đến khoảng 1 km và bị xóa khi bạn tắt.',
            'Ảnh tải lên được xóa dữ liệu EXIF, kể cả vị trí chụp.',
          ],
        },
        {
          heading: 'Bên thứ ba',
          paragraphs: [
            'Mã đăng nhập được gửi qua nhà cung cấp email của đơn vị vận hành. Khi bạn mở video bài học, thiết bị của bạn kết nối trực tiếp với YouTube theo chính sách của họ.',
          ],
        },
        {
          heading: 'Khi bạn xóa tài khoản',
          paragraphs: [
            'Email, hồ sơ, vị trí, ảnh đại diện và dữ liệu đã lưu của bạn bị xóa. Bài đăng và tin nhắn đã gửi vẫn còn nhưng không kèm tên bạn.',
            'Riêng với tài khoản đang bị hạn chế, Hasu giữ lại một mã băm có khóa của email để việc hạn chế vẫn áp dụng nếu email đó đăng ký lại. Mã băm này không dùng cho mục đích nào khác.',
          ],
        },
        {
          heading: 'Quyền của bạn',
          paragraphs: [
            'Bạn có thể sửa hồ sơ và xóa bài đăng ngay trong ứng dụng. Để yêu cầu xem, sửa hoặc xóa dữ liệu khác, hãy liên hệ theo địa chỉ bên dưới.',
          ],
        },
      ],
    },
    'account-deletion': {
      title: 'Xóa tài khoản',
      sections: [
        {
          heading: 'Trong ứng dụng Hasu',
          paragraphs: [
            'Mở thẻ Tôi, chọn Tài khoản, chọn Xóa tài khoản rồi xác nhận. Tài khoản bị xóa ngay và không thể khôi phục.',
          ],
        },
        {
          heading: 'Nếu không còn ứng dụng',
          paragraphs: [
            'Hãy gửi yêu cầu đến địa chỉ bên dưới từ chính email bạn dùng để đăng nhập.',
          ],
        },
        {
          heading: 'Dữ liệu bị xóa',
          paragraphs: [
            'Email, hồ sơ, vị trí, ảnh đại diện, từ vựng, các mục đã lưu, thông báo và mọi phiên đăng nhập.',
          ],
        },
        {
          heading: 'Dữ liệu còn lại',
          paragraphs: [
            'Bài đăng, tin nhắn và báo cáo đã gửi vẫn còn nhưng không kèm tên bạn. Nếu không muốn giữ bài đăng nào, hãy xóa bài đó trước khi xóa tài khoản.',
            'Với tài khoản đang bị hạn chế, một mã băm có khóa của email được giữ lại cho đến khi hạn chế được gỡ.',
          ],
        },
      ],
    },
  },
};
