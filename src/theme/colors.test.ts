import {themes} from './theme';

const WCAG_AA_CONTRAST = 4.5;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function blendColors(hexColor, baseColor) {
  const [red, green, blue, alpha = 1] = parseChannels(hexColor);
  const base = parseChannels(baseColor);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + base[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, groundColor, baseColor = groundColor) {
  const luminances = [
    parseChannels(textColor),
    blendColors(groundColor, baseColor),
  ].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$scheme theme', ({colors, tones}) => {
  describe.each(['background', 'surface'])('on %s', ground => {
    test.each(Object.keys(tones))('%s text is legible on its tint', tone => {
      const {foreground, background} = tones[tone];

      expect(
        getContrast(foreground, background, colors[ground]),
      ).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    });
  });

  test.each([
    ['text', 'background'],
    ['textSecondary', 'surfaceRaised'],
    ['onAccent', 'accentFill'],
    ['onAccent', 'destructiveFill'],
    ['onReward', 'rewardFill'],
  ])('%s is legible on %s', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
