const BANNER_WIDTH = 640;
const BANNER_HEIGHT = 360;
export const BANNER_FONT = '76px Inter-ExtraBold';

const GRADIENTS: Record<string, [string, string]> = {
  Netflix: ['#1c0a0c', '#8f0d16'],
  YouTube: ['#b0120e', '#f0392b'],
  'Prime Video': ['#0e3f7a', '#1a94fb'],
  'Disney+': ['#07283c', '#0b7f8e'],
  'HBO Max': ['#0f0b28', '#3b2bb0'],
  Hulu: ['#072a1a', '#14a05c'],
  'Apple TV': ['#111113', '#3d3d42'],
  Spotify: ['#0c1f14', '#16813c'],
  'Paramount+': ['#0636a6', '#2068ff'],
  Plex: ['#221c0b', '#ad7707'],
};

/** A colored label in place of an app's own banner, as a data URI. */
export function drawBanner(label: string): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: BANNER_WIDTH,
    height: BANNER_HEIGHT,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const hue =
    [...label].reduce(
      (sum, character) => sum + character.charCodeAt(0) * 47,
      0,
    ) % 360;
  const [startColor, endColor] = GRADIENTS[label] ?? [
    `hsl(${hue} 50% 12%)`,
    `hsl(${hue} 60% 36%)`,
  ];
  const gradient = context.createLinearGradient(
    0,
    0,
    BANNER_WIDTH,
    BANNER_HEIGHT,
  );
  gradient.addColorStop(0, startColor);
  gradient.addColorStop(1, endColor);
  context.fillStyle = gradient;
  context.fillRect(0, 0, BANNER_WIDTH, BANNER_HEIGHT);
  Object.assign(context, {
    fillStyle: '#fff',
    font: BANNER_FONT,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillText(
    label,
    BANNER_WIDTH / 2,
    BANNER_HEIGHT / 2,
    BANNER_WIDTH * 0.9,
  );
  return canvas.toDataURL('image/jpeg', 0.95);
}
