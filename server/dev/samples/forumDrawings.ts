export function wrapSvg(background: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="${background}"/>${content}</svg>`;
}

export const NOODLE_BOWL = wrapSvg(
  '#f3dfc1',
  `<rect y="215" width="400" height="85" fill="#b9825a"/>
   <path d="M85 140h230c0 62-40 100-80 108v10h-70v-10c-40-8-80-46-80-108z" fill="#fffdf8"/>
   <path d="M97 188q103 42 206 0" fill="none" stroke="#3c6ea5" stroke-width="6"/>
   <ellipse cx="200" cy="140" rx="115" ry="36" fill="#ece6da"/>
   <ellipse cx="200" cy="142" rx="104" ry="29" fill="#dca95f"/>
   <path d="M120 142q20-16 40 0t40 0 40 0M135 155q20-14 40 0t40 0 40 0" fill="none" stroke="#fff8e7" stroke-width="5" stroke-linecap="round"/>
   <g fill="#9c5646"><ellipse cx="240" cy="131" rx="24" ry="10"/><ellipse cx="268" cy="143" rx="22" ry="9"/></g>
   <g fill="#4c9a4f"><ellipse cx="168" cy="127" rx="18" ry="7"/><ellipse cx="192" cy="133" rx="14" ry="6"/></g>
   <circle cx="210" cy="150" r="5" fill="#d63b2f"/>
   <path d="M165 92q-14-18 0-34t0-30M215 92q-14-18 0-34t0-30" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round"/>
   <path d="M270 278l110-26M274 288l110-22" stroke="#55331f" stroke-width="5" stroke-linecap="round"/>`,
);

export const MOUNT_FUJI = wrapSvg(
  '#cfe7f7',
  `<circle cx="325" cy="62" r="26" fill="#fff3c9"/>
   <path d="M10 220C100 190 145 125 178 72h44c33 53 78 118 168 148z" fill="#5878a8"/>
   <path d="M178 72h44q14 24 32 47l-22-8-14 19-18-18-18 18-14-19-22 8q18-23 32-47z" fill="#fff"/>
   <path d="M0 205q70-22 140 2t260-6v30H0z" fill="#477a63"/>
   <rect y="225" width="400" height="75" fill="#8fbfdf"/>
   <path d="M60 248h70M190 265h110M90 283h60" stroke="#e3f2fb" stroke-width="3" stroke-linecap="round"/>`,
);

export const SHRINE_GATE = wrapSvg(
  '#fde9d6',
  `<path d="M0 190q90-70 190-15t210-25v150H0z" fill="#9dbf93"/>
   <rect y="240" width="400" height="60" fill="#6f9d73"/>
   <path d="M170 240h60l50 60H120z" fill="#e6ddcf"/>
   <g fill="#d9452f"><path d="M132 90h18l2 165h-24zM250 90h18l4 165h-24z"/>
   <rect x="108" y="122" width="184" height="14"/><rect x="193" y="92" width="14" height="32"/>
   <rect x="104" y="82" width="192" height="15"/></g>
   <path d="M86 62q114 20 228 0l-8 22H94z" fill="#3a2c2c"/>`,
);
