interface LogoColors {
  globeColor: string;
  ovalColor: string;
}

export const LOGO_VIEW_BOX_SIZE = 48;

/** SVG elements of the logo: a tilted globe with the auroral oval. The app icons share them. */
export function createLogoElements({ globeColor, ovalColor }: LogoColors): string {
  return `
    <g fill="none" stroke-linecap="round" transform="rotate(20 24 24)">
      <circle cx="24" cy="24" r="20" stroke="${globeColor}" stroke-width="2"/>
      <path d="M4.6 28.5C11 39.5 37 39.5 43.4 28.5M24 26V44M15 23.5Q10.5 32 14.5 41.4M33 23.5Q37.5 32 33.5 41.4"
        stroke="${globeColor}" stroke-width="0.9" opacity="0.55"/>
      <path d="M11.5 15.6a12.5 7.4 0 1 0 25 0a12.5 7.4 0 1 0-25 0M14.4 14.3a9.6 4.9 0 1 0 19.2 0a9.6 4.9 0 1 0-19.2 0"
        fill="${ovalColor}" fill-rule="evenodd"/>
    </g>`;
}
