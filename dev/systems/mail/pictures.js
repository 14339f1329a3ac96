import sharp from 'sharp';

const draw = (width, height, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`))
    .png()
    .toBuffer();

export function drawChart() {
  const bars = [96, 128, 112, 168, 190, 244].map(
    (height, month) =>
      `<rect x="${48 + month * 96}" y="${280 - height}" width="64" height="${height}" rx="8" fill="${month === 5 ? '#007e76' : '#1967ce'}"/>`,
  );
  return draw(640, 310, `<rect width="640" height="310" fill="#eef3fa"/>${bars.join('')}`);
}

export function drawBanner() {
  const containers = ['#b75610', '#c13859', '#007e76', '#ffb900', '#614fbd', '#ffffff', '#b75610'].map(
    (colour, position) =>
      `<rect x="${190 + (position % 4) * 66}" y="${position < 4 ? 118 : 84}" width="62" height="30" fill="${colour}"/>`,
  );
  const ship = '<path d="M150 152h370l-40 54H180z" fill="#102640"/>';
  return draw(
    640,
    240,
    `<rect width="640" height="240" fill="#98c2f5"/>${containers.join('')}${ship}<rect y="196" width="640" height="44" fill="#1967ce"/>`,
  );
}
