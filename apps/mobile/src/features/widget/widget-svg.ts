import { buildLozengePath } from '../../ui/lozenge-path';
import { COLORS, RADIUS } from '../../ui/tokens';

const ICON_PATHS = {
  calendar: 'M4 5h16v15H4zM4 9.5h16M8 3v4M16 3v4M12 13h.01M16 13h.01M8 16.5h.01M12 16.5h.01M16 16.5h.01',
  clock: 'M12 3a9 9 0 0 0 0 18 9 9 0 0 0 0-18zM12 7v5l3.5 2',
  refresh: 'M19 7.5A8.3 8.3 0 1 0 20.3 13M19.5 3v5h-5',
  warning: 'M12 3a9 9 0 0 0 0 18 9 9 0 0 0 0-18zM12 7.5v5.5M12 16.5h.01',
};

export type WidgetIcon = keyof typeof ICON_PATHS;

export function buildIconSvg(icon: WidgetIcon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[icon]}" fill="none" stroke="${COLORS.light.onHeader}" stroke-width="1.7"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

/** The header's blue and lozenges, with rounded corners: launchers before Android 12 round none. */
export function buildBackgroundSvg(width: number, height: number, colorScheme: keyof typeof COLORS): string {
  const { header, onHeader } = COLORS[colorScheme];
  const shape = `width="${width}" height="${height}" rx="${RADIUS.sheet}"`;
  const id = `${colorScheme}-${width}-${height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <defs>
      <clipPath id="clip-${id}"><rect ${shape}/></clipPath>
      <linearGradient id="fade-${id}" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="${width}" y2="0">
        <stop offset="0.2" stop-color="${onHeader}" stop-opacity="0"/>
        <stop offset="1" stop-color="${onHeader}" stop-opacity="0.12"/>
      </linearGradient>
    </defs>
    <rect ${shape} fill="${header}"/>
    <path d="${buildLozengePath()}" fill="url(#fade-${id})" clip-path="url(#clip-${id})"/>
  </svg>`;
}
