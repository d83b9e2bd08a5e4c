const FULL_VIEW = '0 0 300 300';
const CLOSE_UP_VIEW = '60 75 180 180';

/** Returns the SVG of a product on a floor, whole or as a close-up. */
export type Drawing = (isCloseUp?: boolean) => string;

function createDrawing(wallColor: string, floorColor: string, product: string): Drawing {
  return (isCloseUp = false) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="${isCloseUp ? CLOSE_UP_VIEW : FULL_VIEW}">
      <rect width="300" height="300" fill="${wallColor}"/>
      <path d="M170 0h130v70L150 215H10z" fill="#fff" opacity=".22"/>
      <rect y="215" width="300" height="85" fill="${floorColor}"/>
      <path d="M0 216h300M0 243h300M0 275h300" stroke="#000" opacity=".05" stroke-width="2"/>
      <ellipse cx="150" cy="250" rx="104" ry="10" opacity=".13"/>
      <g stroke-linecap="round" stroke-linejoin="round">${product}</g></svg>`;
}

function drawWheel(centerX: number): string {
  return `<g transform="translate(${centerX} 200)" fill="none">
    <path d="M-44 0h88M0-44v88M-31-31l62 62M31-31l-62 62M-41-17l82 34M-41 17l82-34M-17-41l34 82M17-41l-34 82" stroke="#8b98a3" stroke-width=".8"/>
    <circle r="46" stroke="#2b3138" stroke-width="7"/><circle r="41" stroke="#e8edf1" stroke-width="2.5"/>
    <path d="M-53-6a53 53 0 0 1 92-30" stroke="#f7f9fa" stroke-width="4"/></g>`;
}

export const BICYCLE = createDrawing(
  '#d5e8ee',
  '#b9c1c6',
  `${drawWheel(76)}${drawWheel(226)}
   <path d="M76 200h62l-24-74M76 200l44-54M138 200q44-8 68-66M130 176q40-2 73-52l23 76" fill="none" stroke="#d8483a" stroke-width="6.5"/>
   <path d="M203 124l-7-30-24-4M114 126l-3-10M52 138h58M62 138l14 62M138 200l10 20" fill="none" stroke="#6d7882" stroke-width="4"/>
   <path d="M94 111q18-5 38 2M162 89l14 2" fill="none" stroke="#5c3a26" stroke-width="9"/>
   <circle cx="138" cy="200" r="12" fill="#e8edf1" stroke="#6d7882" stroke-width="3"/><path d="M141 221h16" stroke="#2b3138" stroke-width="5"/>
   <path d="M208 100h56l-8 40h-38z" fill="#d3a15f"/><path d="M212 113h49M215 126h43M224 101l4 38M237 101v38M250 101l-3 38" stroke="#a97636" stroke-width="2"/>`,
);

export const RICE_COOKER = createDrawing(
  '#f6e3cf',
  '#c9976a',
  `<path d="M138 84q-10-13 0-25t0-24M164 84q-10-13 0-25t0-24" fill="none" stroke="#fff" stroke-width="6"/>
   <rect x="82" y="238" width="136" height="13" rx="6" fill="#4a4340"/><rect x="126" y="96" width="50" height="16" rx="7" fill="#aeb4b9"/>
   <rect x="62" y="104" width="176" height="141" rx="40" fill="#fdfcfa"/><path d="M208 105q30 8 30 40v60q0 40-40 40 16-60 10-140z" fill="#ebe7e1"/>
   <path d="M62 146h176" stroke="#b88a58" stroke-width="6" stroke-linecap="butt"/><rect x="132" y="134" width="36" height="20" rx="6" fill="#d4d8db"/>
   <rect x="96" y="168" width="108" height="56" rx="14" fill="#3d3a3a"/><rect x="127" y="178" width="46" height="24" rx="4" fill="#f4c77d"/>
   <path d="M136 184v12M144 184h7v12M158 184h7v12h-7z" fill="none" stroke="#5d421c" stroke-width="2"/>
   <circle cx="111" cy="191" r="7" fill="#d4d8db"/><circle cx="189" cy="191" r="8" fill="#ec6a45"/><path d="M130 213h6m11 0h6m11 0h6" stroke="#aeb4b9" stroke-width="4"/>`,
);

export const TEXTBOOKS = createDrawing(
  '#e4ecd9',
  '#d9b98c',
  `<rect x="48" y="224" width="132" height="26" rx="4" fill="#3f6fb5"/><path d="M60 237h117" stroke="#fffaf0" stroke-width="16" stroke-linecap="butt"/>
   <rect x="54" y="200" width="120" height="24" rx="4" fill="#e8a23a"/><rect x="42" y="174" width="130" height="26" rx="4" fill="#3f8f6b"/>
   <path d="M58 187h54M70 212h62" stroke="#fffaf0" stroke-width="5"/><path d="M62 168l76-4" stroke="#d8483a" stroke-width="7"/>
   <rect x="146" y="84" width="114" height="166" rx="5" fill="#fffaf0"/><rect x="140" y="84" width="114" height="166" rx="5" fill="#d9566f"/>
   <path d="M149 85v164" stroke="#b73f58" stroke-width="3"/><circle cx="201" cy="146" r="37" fill="#fffaf0"/>
   <path d="M178 161v-30l19 30v-30M208 134q15-8 15 4 0 6-9 7 11 1 10 9-2 12-17 4" fill="none" stroke="#b73f58" stroke-width="5"/>
   <path d="M168 204h66M180 220h42" stroke="#fbd9df" stroke-width="7"/>`,
);

export const REFRIGERATOR = createDrawing(
  '#dfe3f1',
  '#cdb08d',
  `<rect x="88" y="240" width="104" height="12" rx="4" fill="#4d535b"/><rect x="82" y="40" width="116" height="206" rx="12" fill="#fbfcfd"/>
   <path d="M182 40h4q12 0 12 12v182q0 12-12 12h-4z" fill="#e3e7ec"/><path d="M82 112h116" stroke="#aeb6c0" stroke-width="4" stroke-linecap="butt"/>
   <path d="M98 72v26M98 128v44" stroke="#8b95a1" stroke-width="6"/>
   <rect x="134" y="138" width="32" height="38" fill="#ffe9a3" transform="rotate(5 150 157)"/><circle cx="152" cy="139" r="5" fill="#d8483a"/>
   <path d="M236 216q-28-22-20-58 20 20 20 58q-6-52 12-80 10 40-12 80q10-36 34-42-4 32-34 42z" fill="#4c9468"/><path d="M216 214h40l-6 36h-28z" fill="#cf7650"/>`,
);

export const KOTATSU = createDrawing(
  '#f5e6dc',
  '#c5c58e',
  `<path d="M70 152h160q16 50 44 92-30 14-62 6-62 12-124 0-32 8-62-6 28-42 44-92z" fill="#c9513f"/>
   <path d="M100 156q-2 52-12 93M200 156q2 52 12 93M150 156v98M59 186q91 12 182 0M43 219q107 16 214 0" fill="none" stroke="#f3c9a4" stroke-width="3"/>
   <path d="M84 124h132l30 26H54z" fill="#dcae76"/><rect x="54" y="148" width="192" height="10" rx="3" fill="#a9763f"/>
   <g fill="#f59a23"><circle cx="126" cy="116" r="11"/><circle cx="148" cy="116" r="11"/><circle cx="137" cy="102" r="11" fill="#fbab3c"/></g>
   <path d="M137 92l7-4" stroke="#4c9468" stroke-width="4"/><path d="M108 120h58q-5 20-29 20t-29-20z" fill="#6b4429"/><rect x="184" y="114" width="20" height="25" rx="5" fill="#5f8f7d"/>`,
);

export const SUITCASE = createDrawing(
  '#fbeec6',
  '#d5cdc0',
  `<path d="M126 92V44h48v48" fill="none" stroke="#8b95a1" stroke-width="5"/><path d="M124 43h52" stroke="#2b3138" stroke-width="10"/>
   <g fill="#2b3138"><circle cx="108" cy="242" r="10"/><circle cx="192" cy="242" r="10"/></g>
   <rect x="88" y="84" width="124" height="152" rx="20" fill="#26808c"/><path d="M112 104v112M137 104v112M163 104v112M188 104v112" stroke="#49a3ae" stroke-width="8"/>
   <path d="M174 82l30 26" stroke="#7b4a2c" stroke-width="2"/><rect x="198" y="104" width="22" height="34" rx="4" fill="#ec6a45" transform="rotate(-20 209 121)"/>`,
);

export const SCOOTER = createDrawing(
  '#fadfd8',
  '#bfc3c4',
  `<g fill="#dfe4e8" stroke="#2b3138" stroke-width="13"><circle cx="80" cy="220" r="25"/><circle cx="226" cy="220" r="25"/></g>
   <path d="M196 100l-10-34" stroke="#6d7882" stroke-width="3"/><ellipse cx="184" cy="62" rx="9" ry="7" fill="#6d7882"/><path d="M204 104l-32-2" stroke="#2b3138" stroke-width="8"/>
   <path d="M36 212q0-56 52-58h50q-8 46 16 48h20q28-30 18-92h20q16 40 12 70-26 12-32 42h-74l-8-10z" fill="#5fb3a1"/>
   <path d="M194 208q8-32 38-30 24 2 30 26z" fill="#4a9c8b"/><path d="M62 146h76" stroke="#6b4429" stroke-width="18"/>
   <path d="M58 190h40M64 199h34" stroke="#e7f6f2" stroke-width="3"/><circle cx="208" cy="104" r="14" fill="#5fb3a1"/><ellipse cx="218" cy="104" rx="6" ry="10" fill="#fff6cf"/>`,
);

export const COFFEE_FILTER = createDrawing(
  '#ecdcc8',
  '#8d6243',
  `<path d="M54 84h98l8 164H46z" fill="#4a2f22"/><rect x="52" y="76" width="102" height="14" rx="3" fill="#332017"/><rect x="64" y="128" width="78" height="86" rx="8" fill="#f5e6c8"/>
   <ellipse cx="103" cy="160" rx="15" ry="21" fill="#7b4a2c"/><path d="M103 140q-9 12 0 20t0 20" fill="none" stroke="#f5e6c8" stroke-width="3"/><path d="M82 197h42" stroke="#c9513f" stroke-width="6"/>
   <path d="M174 176h68l-7 74h-54z" fill="#faf6f0"/><path d="M179 200h58l-3 30h-52z" fill="#3d2418"/><path d="M182 230h52l-2 15h-48z" fill="#f2dca6"/>
   <rect x="182" y="130" width="52" height="44" rx="5" fill="#c3c9ce"/><path d="M192 138v28" stroke="#eef1f3" stroke-width="5"/><path d="M168 174h80M179 130h58M208 128v-8" stroke="#98a1a9" stroke-width="6"/><circle cx="208" cy="188" r="3" fill="#3d2418"/>`,
);

export const FISH_SAUCE = createDrawing(
  '#dcebe3',
  '#d2a877',
  `<path d="M108 58h24v40q24 18 24 46v94q0 12-12 12H96q-12 0-12-12v-94q0-28 24-46z" fill="#a5501c"/><path d="M96 140q2-16 16-28" fill="none" stroke="#d98b4d" stroke-width="5"/>
   <rect x="105" y="42" width="30" height="24" rx="4" fill="#d8483a"/><rect x="84" y="152" width="72" height="72" fill="#fff3d6"/>
   <path d="M95 180q18-20 38-3l11-9v24l-11-9q-20 17-38-3z" fill="#2f6fa8"/><path d="M102 209h36" stroke="#d8483a" stroke-width="6"/>
   <path d="M168 216h80q-6 34-40 34t-40-34z" fill="#fdfcfa"/><ellipse cx="208" cy="216" rx="40" ry="10" fill="#c9772f" stroke="#fdfcfa" stroke-width="4"/>
   <g fill="#d8483a"><circle cx="196" cy="215" r="4"/><circle cx="219" cy="217" r="4"/></g><circle cx="62" cy="236" r="16" fill="#7db343"/>`,
);

export const MATCHA = createDrawing(
  '#f1ecdc',
  '#5b5048',
  `<rect x="56" y="106" width="88" height="142" rx="9" fill="#3e7548"/><rect x="53" y="94" width="94" height="32" rx="8" fill="#c9a64f"/>
   <rect x="76" y="142" width="48" height="88" rx="3" fill="#fbf7e9"/><path d="M100 200q-26-20 0-46 26 26 0 46z" fill="#79a940"/><path d="M100 172v44" stroke="#3e7548" stroke-width="2.5"/>
   <path d="M152 190h104q0 60-52 60t-52-60z" fill="#e6dccb"/><path d="M157 218q47 18 94 0-12 32-47 32t-47-32z" fill="#a5795a"/>
   <ellipse cx="204" cy="190" rx="52" ry="15" fill="#8dbd45" stroke="#f5eee0" stroke-width="5"/><path d="M184 190q20-9 40 0" fill="none" stroke="#c3df8a" stroke-width="3"/>`,
);

export const SUNSCREEN = createDrawing(
  '#d8ecfa',
  '#f3e2c0',
  `<path d="M70 78h88l-18 140H88z" fill="#fdfcfa"/><rect x="68" y="70" width="92" height="12" rx="2" fill="#e3e7ec"/><rect x="86" y="214" width="56" height="36" rx="6" fill="#2f6fa8"/>
   <circle cx="114" cy="132" r="15" fill="#f7b52c"/><path d="M114 104v5m0 46v5m-28-28h5m46 0h5m-48-20l4 4m32 32l4 4m0-40l-4 4m-32 32l-4 4" stroke="#f7b52c" stroke-width="4"/><path d="M96 180h36M103 193h22" stroke="#2f6fa8" stroke-width="5"/>
   <rect x="184" y="116" width="34" height="34" rx="6" fill="#fdfcfa"/><rect x="168" y="144" width="66" height="106" rx="18" fill="#f2c14e"/><path d="M180 162v66" stroke="#fbe4a2" stroke-width="5"/><circle cx="205" cy="194" r="14" fill="#2f6fa8"/>`,
);

function drawShopFront(wallColor: string, awningColor: string): string {
  const stripes = [0, 1, 2, 3, 4].map(
    (index) =>
      `<path d="M${50 + index * 40} 84h40v44a20 20 0 0 1-40 0z" fill="${index % 2 ? '#fffaf0' : awningColor}"/>`,
  );
  return createDrawing(
    wallColor,
    '#c9c4ba',
    `<rect x="62" y="62" width="176" height="188" rx="6" fill="#fdf6e8"/><rect x="78" y="164" width="80" height="58" rx="5" fill="#b5d9e6"/>
     <rect x="174" y="164" width="48" height="86" rx="5" fill="${awningColor}"/><circle cx="184" cy="210" r="4" fill="#fffaf0"/>${stripes.join('')}`,
  )();
}

export const GROCERY_FRONT = drawShopFront('#fbe3c0', '#d8483a');
export const COSMETICS_FRONT = drawShopFront('#fadfe8', '#3f8f6b');
export const SECOND_HAND_FRONT = drawShopFront('#d5e8ee', '#3f6fb5');
