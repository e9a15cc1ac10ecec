import sharp from 'sharp';

const [WIDTH, HEIGHT] = [480, 200];

/** A looping scrawl, as a base64 PNG. */
export async function drawSignature(): Promise<string> {
  const paper = Buffer.alloc(WIDTH * HEIGHT, 255);
  for (let along = 0; along < 36; along += 0.005) {
    const x = Math.round(60 + along * 10 + 24 * Math.cos(along));
    const y = Math.round(105 - (70 - along * 1.5) * Math.sin(along));
    paper.fill(17, y * WIDTH + x, y * WIDTH + x + 4);
  }
  const png = await sharp(paper, {
    raw: { width: WIDTH, height: HEIGHT, channels: 1 },
  })
    .png()
    .toBuffer();
  return png.toString('base64');
}
