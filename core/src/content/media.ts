export type MediaKind = 'image' | 'audio';

interface MediaRule {
  /** The type that each accepted format is served as, by its file extension. */
  types: Record<string, string>;
  maxBytes: number;
  wording: string;
}

const MEGABYTE = 1024 * 1024;

/** Formats that both iOS and Android can show or play. SVG is left out because it can hold script. */
export const MEDIA_RULES: Record<MediaKind, MediaRule> = {
  image: {
    types: { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp' },
    maxBytes: 2 * MEGABYTE,
    wording: 'a JPEG, PNG or WebP picture of up to 2 MB',
  },
  audio: {
    types: { mp3: 'audio/mpeg', m4a: 'audio/mp4', wav: 'audio/wav' },
    maxBytes: 60 * MEGABYTE,
    wording: 'an MP3, M4A or WAV recording of up to 60 MB',
  },
};

export interface Upload {
  /** A path on Rowan's server. The bytes behind it never change. */
  url: string;
  /** Null for a picture. */
  seconds: number | null;
}

export const MEDIA_PATH = '/media/';
export const MEDIA_URL = /^\/media\/[0-9a-f]{32}\.[a-z0-9]{3,4}$/;
