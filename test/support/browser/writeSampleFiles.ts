import { randomBytes, randomInt } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const PHOTO_PALETTES = {
  'IMG_4021.jpg': ['#FFB067', '#F0567F', '#5B2A6B'],
  'IMG_4022.jpg': ['#9BDCFF', '#3E8EDE', '#16456E'],
  'IMG_4030.jpg': ['#D6F0B4', '#5DB37C', '#1F5A48'],
};

/** Writes a typical selection: photos that a browser can decode, a video, documents and a directory. */
export async function writeSampleFiles(browser, rootPath) {
  function writeFile(relativePath, content) {
    const filePath = path.join(rootPath, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
    return filePath;
  }

  const page = await browser.newPage();
  const photoPaths = [];
  for (const [name, palette] of Object.entries(PHOTO_PALETTES)) {
    photoPaths.push(
      writeFile(name, Buffer.from(await page.evaluate(drawLandscape, palette), 'base64')),
    );
  }
  await page.close();

  for (let index = 1; index <= 12; index += 1) {
    writeFile(`Site survey/Measurements/Pier ${index}.csv`, createTable(20_000));
  }
  writeFile('Site survey/Budget.csv', createTable(30_000));
  writeFile('Site survey/Notes 10:30.txt', 'Tide at 1.4 m.\n'.repeat(200));
  for (const name of ['.DS_Store', 'Thumbs.db', 'Measurements/.lock'])
    writeFile(`Site survey/${name}`, name);

  const floorPlan = randomBytes(2_400_000);
  return {
    writeFile,
    photoPaths,
    videoPath: writeFile('Harbour at dusk.mov', randomBytes(24_200_000)),
    documentPaths: [
      writeFile('Floor plan.pdf', floorPlan),
      writeFile('Floor plan copy.pdf', floorPlan),
    ],
    directoryPath: path.join(rootPath, 'Site survey'),
  };
}

function createTable(rowCount) {
  const createRow = (_, index) => `${index},north quay,${randomInt(9000) / 100},metres,checked`;
  return Array.from({ length: rowCount }, createRow).join('\n');
}

/** Runs in the page, and returns a base64 JPEG. The grain gives it the size of a camera's file. */
function drawLandscape([skyColor, mountainColor, groundColor]) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2250 });
  const context = canvas.getContext('2d');
  const shapes = [
    [skyColor, 'M0 0H80V60H0Z'],
    ['#FFF6E8', 'M46 18a7 7 0 1 0 14 0a7 7 0 1 0 -14 0'],
    [mountainColor, 'M0 52L28 24L44 42L54 34L80 54V60H0Z'],
    [groundColor, 'M0 56Q22 40 42 52T80 48V60H0Z'],
  ];
  context.scale(37.5, 37.5);
  for (const [color, outline] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(outline));
  }
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  for (let offset = 1; offset < image.data.length; offset += 4)
    image.data[offset] += Math.random() * 30 - 15;
  context.putImageData(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
}
