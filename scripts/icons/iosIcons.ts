import { colors } from '../../src/theme';
import { LAUNCHER_STYLE, renderLotus } from './lotusArtwork';
import { writeResource } from './writeResource';

const CATALOG_DIRECTORY = 'ios/Ritulaya/Images.xcassets';

const APP_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 140;

function writeContents(
  directory: string,
  images: Record<string, string>[],
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return writeResource(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

/** Xcode derives every size from one image, which the App Store rejects if it has an alpha channel. */
async function writeAppIcon(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  const icon = renderLotus(APP_ICON_SIZE_PX, LAUNCHER_STYLE).flatten({
    background: colors.night,
  });
  await writeResource(`${directory}/${filename}`, await icon.png().toBuffer());
  await writeContents(directory, [
    {
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`,
    },
  ]);
}

async function writeLaunchLogo(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `LaunchLogo@${scale}x.png`;
    const logo = renderLotus(LAUNCH_LOGO_SIZE_PT * scale, {
      ...LAUNCHER_STYLE,
      coverage: 1,
    });
    await writeResource(
      `${directory}/${filename}`,
      await logo.png().toBuffer(),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(directory, images);
}

export async function writeIosIcons(): Promise<void> {
  await writeAppIcon();
  await writeLaunchLogo();
}
