export const MEGABYTE = 1024 * 1024;

export function buildPdf(sizeBytes, name = "statement.pdf") {
  const buffer = Buffer.alloc(sizeBytes, " ");
  buffer.write("%PDF-1.7\n");
  return { name, mimeType: "application/pdf", buffer };
}

export function buildCsv(lines, name = "leads.csv") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

/** Returns a JPEG of noise, which compresses so badly that 12 megapixels exceed 12 MB. */
export async function buildNoiseJpeg(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const image = new ImageData(size.width, size.height);
      const pixels = new Uint32Array(image.data.buffer);
      let state = 1;
      pixels.forEach((_, index) => {
        state = (state * 48_271) % 2_147_483_647;
        pixels[index] = state | 0xff000000;
      });
      canvas.getContext("2d").putImageData(image, 0, 0);
      return canvas.toDataURL("image/jpeg", 0.96);
    },
    { width, height },
  );
  return {
    name: "pan.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  };
}

/** Inserts an EXIF segment whose one tag tells a viewer to rotate the image by 90°. */
export function addOrientation6(file) {
  const segment = Buffer.from(
    "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
    "hex",
  );
  return {
    ...file,
    buffer: Buffer.concat([file.buffer.subarray(0, 2), segment, file.buffer.subarray(2)]),
  };
}
