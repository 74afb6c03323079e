import sharp from 'sharp';

interface FaceOptions {
  x: number;
  y: number;
  /** At 1, the head is 200 px high. */
  scale: number;
  hasClosedEyes?: boolean;
  isOutOfFocus?: boolean;
}

function drawEye(x: number, isClosed: boolean): string {
  const eye = isClosed
    ? '<path d="M-16 0Q0 7 16 0" fill="none" stroke="#2b1810" stroke-width="3"/>'
    : `<path d="M-16 0Q0-14 16 0Q0 11-16 0" fill="#f4f0ea" stroke="#3a2318" stroke-width="1.5"/>
       <circle cy="-1" r="6.5" fill="#4a2f1c"/><circle cy="-1" r="3"/>`;
  return `<g transform="translate(${x} -12)">
    <ellipse cy="-3" rx="20" ry="12" fill="#b9825f" filter="url(#shade)"/>${eye}
    <path d="M-19-17Q0-27 19-17" fill="none" stroke="#3a2318" stroke-width="5"/>
  </g>`;
}

function drawFace({ x, y, scale, hasClosedEyes = false, isOutOfFocus }: FaceOptions): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" ${isOutOfFocus ? 'filter="url(#shade)"' : ''}>
    <path d="M-150 230Q-140 125 0 115Q140 125 150 230" fill="#35507a"/>
    <rect x="-34" y="60" width="68" height="75" rx="20" fill="#b9825f"/>
    <ellipse cy="-28" rx="86" ry="96" fill="#2b1810"/>
    <ellipse cy="6" rx="72" ry="96" fill="url(#skin)"/>
    ${drawEye(-31, hasClosedEyes)}${drawEye(31, hasClosedEyes)}
    <path d="M-6-8L-15 28Q0 38 15 28L6-8" fill="none" stroke="#a8714f" stroke-width="4" filter="url(#shade)"/>
    <ellipse cx="-8" cy="29" rx="4" ry="2" fill="#5a3524"/><ellipse cx="8" cy="29" rx="4" ry="2" fill="#5a3524"/>
    <path d="M-25 57Q0 46 25 57Q0 73-25 57" fill="#b25550"/><path d="M-25 57Q0 60 25 57" fill="none" stroke="#5a2420" stroke-width="2"/>
  </g>`;
}

/** Returns a 1600×900 JPEG of drawn faces in front of a sharp brick wall. */
export function drawPortrait(faces: readonly FaceOptions[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="900">
    <radialGradient id="skin"><stop stop-color="#eebf9c"/><stop offset="1" stop-color="#c98f6a"/></radialGradient>
    <filter id="shade" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="4"/></filter>
    <pattern id="wall" width="46" height="22" patternUnits="userSpaceOnUse">
      <rect width="46" height="22" fill="#aab4b8" stroke="#566" stroke-width="3"/>
    </pattern>
    <rect width="1600" height="900" fill="url(#wall)"/>${faces.map(drawFace).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
