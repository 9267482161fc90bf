import { servePreview } from './servePreview';

export default async function startPreview() {
  const { url, stop } = await servePreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
