import { attachSvgImages, type SampleContext } from './sampleContext.js';

const LONG_HAIR = '<path d="M66 118a62 66 0 0 1 124 0v84H66z" fill="#33262a"/>';

const PORTRAITS = [
  { name: 'member', background: '#fbd9e2', shirt: '#d1456f', backHair: LONG_HAIR },
  { name: 'secondMember', background: '#d6e8f7', shirt: '#2f6ca3', backHair: '' },
  { name: 'moderator', background: '#d9efe2', shirt: '#2c7d5b', backHair: LONG_HAIR },
  { name: 'teacher', background: '#fdeccb', shirt: '#c97b1d', backHair: LONG_HAIR },
] as const;

function drawPortrait({ background, shirt, backHair }: (typeof PORTRAITS)[number]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <rect width="256" height="256" fill="${background}"/>${backHair}
    <ellipse cx="128" cy="262" rx="88" ry="76" fill="${shirt}"/>
    <rect x="112" y="160" width="32" height="42" rx="16" fill="#e9b893"/>
    <ellipse cx="128" cy="122" rx="48" ry="54" fill="#f5cba7"/>
    <path d="M76 120c-8-84 112-84 104 0-14-10-26-22-32-34-18 20-46 30-72 34z" fill="#33262a"/>
    <g fill="#33262a"><circle cx="109" cy="130" r="4.5"/><circle cx="147" cy="130" r="4.5"/></g>
    <path d="M115 150q13 11 26 0" fill="none" stroke="#a85c4a" stroke-width="4" stroke-linecap="round"/>
  </svg>`;
}

export async function seedAvatars(context: SampleContext): Promise<void> {
  for (const portrait of PORTRAITS) {
    const userId = context.accountIds[portrait.name];
    await attachSvgImages(context, {
      targetId: userId,
      ownerId: userId,
      svgs: [drawPortrait(portrait)],
      purpose: 'avatar',
    });
  }
}
