import type { Language } from '../../http/language.js';
import type { Mail } from '../../mailer.js';

export function buildCodeMail(to: string, language: Language, code: string, minutes: number): Mail {
  if (language === 'ja') {
    return {
      to,
      subject: `【Hasu】ログインコード：${code}`,
      text: [
        `Hasuのログインコードは ${code} です。`,
        `有効期限は${minutes}分で、1回のみ使用できます。このコードは誰にも教えないでください。`,
        'お心当たりがない場合は、このメールを破棄してください。',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `${code} là mã đăng nhập Hasu của bạn`,
    text: [
      `Mã đăng nhập Hasu của bạn là ${code}.`,
      `Mã có hiệu lực trong ${minutes} phút và chỉ dùng được một lần. Đừng chia sẻ mã này với bất kỳ ai.`,
      'Nếu bạn không yêu cầu mã, hãy bỏ qua email này.',
    ].join('\n\n'),
  };
}
