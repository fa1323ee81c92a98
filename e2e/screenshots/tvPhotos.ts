function toPhotoUri(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1920" height="1080" viewBox="0 0 960 540">${shapes}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

/** The worst case for the scrim. */
export const WHITE_PHOTO_URI = toPhotoUri(
  '<rect width="960" height="540" fill="#fff"/>',
);

export const SUNSET_PHOTO_URI = toPhotoUri(`
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3a6fc4"/><stop offset=".55" stop-color="#e58aa0"/><stop offset="1" stop-color="#ffc878"/>
  </linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#f0a088"/><stop offset=".5" stop-color="#2f6fa8"/></linearGradient>
  <radialGradient id="sun"><stop offset=".2" stop-color="#fff6d8"/><stop offset=".24" stop-color="#ffdf9a" stop-opacity=".7"/><stop offset="1" stop-color="#ffdf9a" stop-opacity="0"/></radialGradient>
  <rect width="960" height="300" fill="url(#sky)"/>
  <circle cx="790" cy="225" r="170" fill="url(#sun)"/>
  <path d="M0 170Q90 110 190 165T380 200T600 262T760 300H0Z" fill="#6a5f9e"/>
  <path d="M960 215Q900 225 860 265T740 300H960Z" fill="#57508c"/>
  <rect y="300" width="960" height="240" fill="url(#sea)"/>
  <path d="M0 235Q120 205 230 265T470 325Q250 345 0 400Z" fill="#313a6b"/>
`);
