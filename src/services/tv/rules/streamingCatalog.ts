/** Streaming apps that hold sign-ins even when preinstalled. Android TV's names, then Fire TV's. */
const PACKAGE_NAMES_BY_APP: Record<string, string[]> = {
  Netflix: ['com.netflix.ninja'],
  YouTube: ['com.google.android.youtube.tv', 'com.amazon.firetv.youtube'],
  'YouTube TV': [
    'com.google.android.youtube.tvunplugged',
    'com.amazon.firetv.youtube.tv',
  ],
  'YouTube Kids': [
    'com.google.android.youtube.tvkids',
    'com.amazon.firetv.youtube.kids',
  ],
  'YouTube Music': ['com.google.android.youtube.tvmusic'],
  'Prime Video': [
    'com.amazon.amazonvideo.livingroom',
    'com.amazon.firebat',
    'com.amazon.avod',
  ],
  'Disney+': ['com.disney.disneyplus'],
  Hulu: ['com.hulu.livingroomplus', 'com.hulu.plus'],
  'HBO Max': ['com.wbd.hbomax', 'com.wbd.stream', 'com.hbo.hbonow'],
  'Apple TV': [
    'com.apple.atve.androidtv.appletv',
    'com.apple.atve.sony.appletv',
    'com.apple.atve.amazon.appletv',
  ],
  'Paramount+': ['com.cbs.ott', 'com.cbs.ca'],
  Peacock: ['com.peacocktv.peacockandroid', 'com.peacock.peacockfiretv'],
  Tubi: ['com.tubitv', 'com.tubitv.ott'],
  'Pluto TV': ['tv.pluto.android'],
  Plex: ['com.plexapp.android'],
  Spotify: ['com.spotify.tv.android'],
  Twitch: ['tv.twitch.android.app', 'tv.twitch.android.viewer'],
  ESPN: ['com.espn.score_center', 'com.espn.gtv'],
  Sling: ['com.sling'],
  Fubo: ['com.fubo.firetv.screen'],
  DIRECTV: ['com.att.tv'],
  'FOX One': ['com.fox.foxone'],
  'discovery+': [
    'com.discovery.discoveryplus.androidtv',
    'com.discovery.discoveryplus.firetv',
  ],
  Crunchyroll: ['com.crunchyroll.crunchyroid'],
  DAZN: ['com.dazn'],
};

export const STREAMING_PACKAGE_NAMES: ReadonlySet<string> = new Set(
  Object.values(PACKAGE_NAMES_BY_APP).flat(),
);
