import type { Body } from './bodies';

const TRIM = '#14161B';
const CHROME = '#D5DAE1';
const LAMP = '#FFF6D6';

function wheel(x: number, radius: number): string {
  const rim = radius * 0.64;
  const spokes = [0, 72, 144, 216, 288].map(
    (angle) => `<path transform="rotate(${angle + x})" d="M-7 ${-rim}L0 0L7 ${-rim}"/>`,
  );
  return `<g transform="translate(${x} ${-radius})">
    <circle r="${radius}" fill="#1D2026"/>
    <g stroke="${CHROME}" stroke-width="6" fill="${TRIM}"><circle r="${rim}"/>${spokes.join('')}</g>
    <circle r="10" fill="${CHROME}"/></g>`;
}

const shadow = (x: number, halfWidth: number): string =>
  `<ellipse cx="${x}" rx="${halfWidth}" ry="20" opacity=".4"/>`;

const painted = (outline: string, paint: string): string =>
  `<path d="${outline}" fill="${paint}"/><path d="${outline}" fill="url(#gloss)"/>`;

export function sideView(body: Body, paint: string): string {
  const { outline, windows, doorEdges, waist, wheelRadius, axles, tail } = body;
  const [back, middle, front] = doorEdges;
  const arches = axles.map(
    (x) => `<circle cx="${x}" cy="${-wheelRadius}" r="${wheelRadius + 13}"/>`,
  );
  return `<g transform="translate(190 672)">
    <clipPath id="body"><path d="${outline}"/></clipPath>
    <clipPath id="windows"><path d="${windows}"/></clipPath>
    ${shadow(450, 470)}${painted(outline, paint)}
    <path d="${windows}" fill="url(#glass)" stroke="${TRIM}" stroke-width="7" stroke-linejoin="round"/>
    <g clip-path="url(#windows)">
      <path d="M290-190l90-200h44l-90 200zM470-190l90-200h20l-90 200z" fill="#FFF" opacity=".16"/>
      <path d="M${back} 0v-400M${middle} 0v-400" stroke="${TRIM}" stroke-width="16"/>
    </g>
    <g clip-path="url(#body)">
      <path d="${doorEdges.map((x) => `M${x} ${-waist}V-60`).join('')}" stroke="#000" stroke-width="3" opacity=".3"/>
      <path d="M0 ${14 - waist}L900 ${36 - waist}" stroke="#FFF" stroke-width="4" opacity=".3"/>
      <path d="M${back + 22} ${38 - waist}h36M${middle + 22} ${41 - waist}h36" stroke="${TRIM}"
        stroke-width="9" stroke-linecap="round" opacity=".7"/>
      <g fill="${TRIM}">${arches.join('')}<rect y="${4 - wheelRadius}" width="900" height="40"/></g>
      <path d="M${tail - 10} ${24 - waist}h76l-22 28h-54z" fill="#E5283C" stroke="${TRIM}" stroke-width="3"/>
      <path d="M${axles[1] + 66} ${40 - waist}l110 12v26l-80-10z" fill="${LAMP}" stroke="${TRIM}" stroke-width="3"/>
    </g>
    <path d="M${front - 22} ${-waist}q4-28-34-26q-10 2-8 22z" fill="${paint}" stroke="${TRIM}" stroke-width="3"/>
    ${axles.map((x) => wheel(x, wheelRadius)).join('')}</g>`;
}

export function frontView({ waist, roof }: Body, paint: string): string {
  const outline = `M-180-40q-26 0-26-40V${50 - waist}q0-36 30-52L-140 ${16 - roof}q8-16 40-16h200
    q32 0 40 16L176 ${-2 - waist}q30 16 30 52V-80q0 40-26 40z`;
  const half = `<path d="M180 ${-4 - waist}q0-24 30-24q24 0 22 22z" fill="${paint}" stroke="${TRIM}" stroke-width="3"/>
    <path d="M104 ${58 - waist}l86-16q6 30-10 36l-66 6z" fill="${LAMP}" stroke="${TRIM}" stroke-width="4"/>
    <path d="M120 ${4 - waist}L88 ${50 - waist}" stroke="#000" stroke-width="3" opacity=".2"/>
    <rect x="140" y="-88" width="46" height="24" rx="10" fill="${TRIM}"/>
    <circle cx="166" cy="-76" r="7" fill="${LAMP}"/>`;
  return `<g transform="translate(640 690) scale(1.35)">
    ${shadow(0, 250)}
    <path d="M-172-70v44M172-70v44" stroke="${TRIM}" stroke-width="56" stroke-linecap="square"/>
    ${painted(outline, paint)}
    <path d="M-160 ${-6 - waist}L-128 ${20 - roof}h256L160 ${-6 - waist}z" fill="url(#glass)"
      stroke="${TRIM}" stroke-width="7" stroke-linejoin="round"/>
    <path d="M-70 ${-8 - waist}L-20 ${22 - roof}h44L-26 ${-8 - waist}z" fill="#FFF" opacity=".16"/>
    ${half}<g transform="scale(-1 1)">${half}</g>
    <path d="M-96 ${58 - waist}h192l-16 46h-160zM-104-82h208l14 32h-236z" fill="${TRIM}"/>
    <path d="M-84 ${73 - waist}h168M-78 ${89 - waist}h156" stroke="${CHROME}" stroke-width="3"/></g>`;
}

const dial = (x: number): string =>
  `<circle cx="${x}" cy="530" r="40" fill="#0A0B0E" stroke="#7DD3FC" stroke-width="4"/>
   <path d="M${x} 530l-22-20" stroke="#FB923C" stroke-width="5" stroke-linecap="round"/>`;

const vent = (x: number): string =>
  `<rect x="${x}" y="560" width="130" height="48" rx="12" fill="#0A0B0E"/>
   <path d="M${x + 12} 576h106m0 16h-106" stroke="#59606E" stroke-width="4"/>`;

export function cabinView(paint: string): string {
  return `<path d="M0 0h1280v470L1150 70Q640 20 130 70L0 470z" fill="#1D2026"/>
    <path d="M632 40h16v50h-16z" fill="${TRIM}"/>
    <rect x="545" y="84" width="190" height="58" rx="24" fill="url(#glass)" stroke="${TRIM}" stroke-width="9"/>
    <path d="M0 460q640-70 1280 0v340H0z" fill="#2A2E37"/>
    <path d="M0 650h1280v150H0z" fill="#1D2026"/>
    <path d="M0 644h1280" stroke="${paint}" stroke-width="12"/>
    <rect x="225" y="465" width="270" height="130" rx="60" fill="${TRIM}"/>
    ${dial(305)}${dial(415)}${vent(20)}${vent(900)}${vent(1120)}
    <rect x="590" y="450" width="260" height="160" rx="16" fill="#10283B" stroke="#0A0B0E" stroke-width="12"/>
    <path d="M630 575l60-30 50 12 66-66" fill="none" stroke="#38BDF8" stroke-width="8" stroke-linejoin="round"/>
    <circle cx="806" cy="491" r="12" fill="#FB923C"/>
    <g fill="${TRIM}" stroke="${CHROME}" stroke-width="4">
      <circle cx="650" cy="705" r="24"/><circle cx="720" cy="705" r="24"/><circle cx="790" cy="705" r="24"/>
    </g>
    <g fill="none" stroke="#0A0B0E">
      <circle cx="360" cy="630" r="180" stroke-width="36"/><path d="M180 640h360M360 640v170" stroke-width="52"/>
    </g>
    <circle cx="360" cy="650" r="66" fill="${TRIM}" stroke="#59606E" stroke-width="3"/>`;
}
