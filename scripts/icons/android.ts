import { MARK, MARK_SIZE } from '@/theme/mark';
import { darkPalette, lightPalette, type Palette } from '@/theme/palettes';
import { DISC_SHARE, MARK_SHARE } from './artwork';

/** A launcher shows the middle 72 dp of an adaptive icon's 108. */
const ADAPTIVE_DP = 108;
const SHOWN = 72 / ADAPTIVE_DP;
const STATUS_BAR_DP = 24;
const CENTRE = MARK_SIZE / 2;

const { brandFrom, brandTo, onBrand } = lightPalette;

const vector = (
  dp: number,
  ...parts: string[]
): string => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${MARK_SIZE}" android:viewportHeight="${MARK_SIZE}">
${parts.join('\n')}
</vector>
`;

function scaled(share: number, paths: string[]): string {
  const scale = (share * SHOWN).toFixed(3);
  return [
    `    <group android:pivotX="${CENTRE}" android:pivotY="${CENTRE}" android:scaleX="${scale}" android:scaleY="${scale}">`,
    ...paths.map(attributes => `        <path ${attributes} />`),
    '    </group>',
  ].join('\n');
}

const wedges = (ink?: string, share = MARK_SHARE): string =>
  scaled(
    share,
    MARK.map(
      ({ path, color }) =>
        `android:pathData="${path}" android:fillColor="${ink ?? color}"`,
    ),
  );

const halfCircleTo = (x: number): string =>
  `A${CENTRE} ${CENTRE} 0 0 1 ${x} ${CENTRE}`;

const disc = scaled(DISC_SHARE, [
  `android:pathData="M0 ${CENTRE}${halfCircleTo(MARK_SIZE)}${halfCircleTo(0)}Z" android:fillColor="${onBrand}"`,
]);

const gradient = `    <path android:pathData="M0 0H${MARK_SIZE}V${MARK_SIZE}H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startColor="${brandFrom}" android:endColor="${brandTo}"
                android:startX="0" android:startY="0" android:endX="${MARK_SIZE}" android:endY="${MARK_SIZE}" />
        </aapt:attr>
    </path>`;

const colours = ({ background, accent }: Palette): string => `<resources>
    <color name="huefelt_background">${background}</color>
    <color name="huefelt_accent">${accent}</color>
</resources>
`;

export const androidFiles = {
  'drawable/ic_launcher_background.xml': vector(ADAPTIVE_DP, gradient),
  'drawable/ic_launcher_foreground.xml': vector(ADAPTIVE_DP, disc, wedges()),
  'drawable/ic_launcher_monochrome.xml': vector(ADAPTIVE_DP, wedges(onBrand)),
  'drawable/ic_notification.xml': vector(
    STATUS_BAR_DP,
    wedges(onBrand, 0.9 / SHOWN),
  ),
  'values/colors.xml': colours(lightPalette),
  'values-night/colors.xml': colours(darkPalette),
};
