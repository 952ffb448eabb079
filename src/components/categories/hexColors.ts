// Every colour here is `#RRGGBB`.

function readChannel(color: string, channelIndex: number): number {
  const offset = 1 + 2 * channelIndex;
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** `weight` runs from 0, which gives `base`, to 1, which gives `overlay`. */
export function mixColors(base: string, overlay: string, weight: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(readChannel(base, index) * (1 - weight) + readChannel(overlay, index) * weight),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getRelativeLuminance(color: string): number {
  function readLinearChannel(channelIndex: number) {
    const value = readChannel(color, channelIndex) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(0) + 0.7152 * readLinearChannel(1) + 0.0722 * readLinearChannel(2)
  );
}

/** As WCAG 2 defines it: from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
