/** Returns a JPEG file for `TestApp.pickFiles`. */
export async function createPhoto(name = 'photo.jpg') {
  const {default: sharp} = await import('sharp');
  const buffer = await sharp({
    create: {width: 800, height: 600, channels: 3, background: '#C98A52'},
  })
    .jpeg()
    .toBuffer();
  return {name, mimeType: 'image/jpeg', buffer};
}
