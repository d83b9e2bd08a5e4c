import { z } from 'zod';

export const contactLinkSchema = z
  .object({
    type: z.enum(['phone', 'email', 'web']),
    url: z.string().meta({ description: 'A tel, mailto, http or https URL' }),
  })
  .meta({ id: 'ContactLink' });

type ContactLink = z.output<typeof contactLinkSchema>;

/** Japanese keyboards produce the long vowel mark and the minus sign in place of a hyphen. */
const PHONE_SEPARATORS = /[\s().\p{Pd}ー−]/gu;
/** `Zalo: ` before a number, or `(Lan)` after it. */
const PHONE_LABEL = /^(?:tel|phone|hotline|zalo|s?đt|電話(?:番号)?)\s*:?|\(\D+\)$/giu;
const PHONE_NUMBER = /^\+?\d{9,15}$/;
/** The 0 of a national number is not dialled after the country code: +81 (0)90 is +8190. */
const TRUNK_PREFIX = /^(\+8[14])0/;
const WEB_SCHEME = /^https?:\/\//i;
/** Without a scheme, a handle such as `lan.nguyen` would also read as a host. */
const EVIDENT_ADDRESS = /^www\.|\/|\.(?:com|net|org|info|biz|[a-z]{2})$/i;

const emailSchema = z.email();
const webUrlSchema = z.url({ hostname: z.regexes.domain });

function parsePhoneNumber(text: string): ContactLink | null {
  const phoneNumber = text.replace(PHONE_LABEL, '').replace(PHONE_SEPARATORS, '');
  if (!PHONE_NUMBER.test(phoneNumber)) return null;
  return { type: 'phone', url: `tel:${phoneNumber.replace(TRUNK_PREFIX, '$1')}` };
}

function parseEmailAddress(text: string): ContactLink | null {
  const { data: address } = emailSchema.safeParse(text.replace(/^mailto:\s*/i, ''));
  return address ? { type: 'email', url: `mailto:${address}` } : null;
}

/** Any other scheme fails: after `https://` it reads as a host without a domain, or as a user. */
function parseWebLink(text: string): ContactLink | null {
  if (!EVIDENT_ADDRESS.test(text)) return null;
  const address = WEB_SCHEME.test(text) ? text : `https://${text}`;
  if (/\s/.test(address) || !webUrlSchema.safeParse(address).success) return null;
  const { href, username, password } = new URL(address);
  // In https://bank.example@other.example, the part that reads as the site is a user name.
  return username || password ? null : { type: 'web', url: href };
}

/** Returns null unless `contact` is one phone number, email address or web link. */
export function parseContact(contact: string): ContactLink | null {
  const text = contact
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return parsePhoneNumber(text) ?? parseEmailAddress(text) ?? parseWebLink(text);
}
