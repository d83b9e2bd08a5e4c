import { wrapSvg } from './forumDrawings.js';

export const WINTER_HOUSE = wrapSvg(
  '#2f4a6e',
  `<circle cx="330" cy="70" r="22" fill="#fdf3cf"/>
   <path d="M0 225q100-25 200-5t200-10v90H0z" fill="#eef4fa"/>
   <rect x="125" y="140" width="150" height="95" fill="#c98f63"/>
   <path d="M100 148l100-68 100 68z" fill="#fff"/>
   <g fill="#ffd97a"><rect x="143" y="165" width="44" height="38" rx="3"/><rect x="213" y="165" width="44" height="38" rx="3"/></g>
   <path d="M165 165v38M143 184h44M235 165v38M213 184h44" stroke="#c98f63" stroke-width="3"/>
   <path d="M55 232l25-75 25 75zM305 225l22-62 22 62z" fill="#3f7a66"/>
   <g fill="#fff"><circle cx="50" cy="80" r="3"/><circle cx="110" cy="60" r="4"/><circle cx="270" cy="55" r="3"/><circle cx="365" cy="130" r="4"/><circle cx="28" cy="150" r="3"/></g>`,
);

const drawLantern = (x: number, y: number, color: string) =>
  `<path d="M${x} 0v${y - 40}" stroke="#7a4a2b" stroke-width="2"/>
   <rect x="${x - 14}" y="${y - 44}" width="28" height="88" rx="3" fill="#7a4a2b"/>
   <ellipse cx="${x}" cy="${y}" rx="40" ry="38" fill="${color}"/>
   <ellipse cx="${x}" cy="${y}" rx="18" ry="38" fill="none" stroke="#fff" stroke-opacity=".45" stroke-width="2"/>
   <path d="M${x} ${y + 44}v28" stroke="#e9a820" stroke-width="6" stroke-linecap="round"/>`;

export const LANTERNS = wrapSvg(
  '#fde7d2',
  drawLantern(90, 130, '#e9a820') +
    drawLantern(200, 160, '#d8402f') +
    drawLantern(310, 120, '#e2688f'),
);

/** A lesson's cover: a teacher beside a board. */
export function drawClassroom(background: string, shirtColor: string): string {
  return wrapSvg(
    background,
    `<rect x="40" y="70" width="215" height="140" rx="8" fill="#2f5d4e" stroke="#b9825a" stroke-width="8"/>
     <path d="M70 108h100M70 140h150M70 172h70" stroke="#fff" stroke-width="9" stroke-linecap="round"/>
     <path d="M160 172h45" stroke="#ffd97a" stroke-width="9" stroke-linecap="round"/>
     <path d="M268 300v-75q0-42 47-42t47 42v75z" fill="${shirtColor}"/>
     <circle cx="315" cy="138" r="38" fill="#33302e"/><circle cx="315" cy="148" r="30" fill="#f7d2b4"/>
     <path d="M285 140q30-4 40-22 8 16 21 22v-25h-61z" fill="#33302e"/>
     <path d="M305 162q10 8 20 0" fill="none" stroke="#a85b4a" stroke-width="3" stroke-linecap="round"/>
     <g fill="#33302e"><circle cx="304" cy="149" r="3"/><circle cx="326" cy="149" r="3"/></g>`,
  );
}
