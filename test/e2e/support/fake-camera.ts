/** Runs in the page. The camera's stream shows `window.cameraImage`, which the real decoder reads. */
export function installFakeCamera() {
  const FRAME_SIZE = 1080;

  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement("canvas"), {
      width: FRAME_SIZE,
      height: FRAME_SIZE,
    });
    const context = canvas.getContext("2d");
    setInterval(() => {
      context.fillStyle = "#6b7280";
      context.fillRect(0, 0, FRAME_SIZE, FRAME_SIZE);
      const image = window.cameraImage;
      if (!image) return;
      const width = (image.width * FRAME_SIZE) / image.height;
      context.drawImage(image, (FRAME_SIZE - width) / 2, 0, width, FRAME_SIZE);
    }, 100);
    return canvas.captureStream(10);
  };
}

/** Shows the pixels of `targetPhone`'s screen to `phone`'s camera. */
export async function pointCameraAt(phone, targetPhone) {
  await targetPhone.getByRole("img", { name: /^QR code/ }).waitFor();
  const screenshot = await targetPhone.screenshot();
  await phone.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    window.cameraImage = image;
  }, screenshot.toString("base64"));
}

export async function clearCameraImage(phone) {
  await phone.evaluate(() => delete window.cameraImage);
}
