import type {PhotoDownload} from '../../../src/native/tv/PhotoCache';

export async function fetchPhotoUri({
  url,
  headers,
}: PhotoDownload): Promise<string> {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`The photo request failed with status ${response.status}`);
  }
  const blob = await response.blob();
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}
