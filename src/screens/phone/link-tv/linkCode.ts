import {getApiError} from '../../../api/apiErrors';

/** A TV's QR code holds `<PUBLIC_URL>/link/<code>`. */
const LINK_URL_PATTERN = /^https?:\/\/\S+\/link\/([a-z0-9]{8})\/?$/i;

/** Returns null when `qrText` is not a TV's link URL. */
export function parseLinkCode(qrText: string): string | null {
  return LINK_URL_PATTERN.exec(qrText.trim())?.[1].toUpperCase() ?? null;
}

/** `K7QM 4XTD`, as the TV shows it. */
export function formatLinkCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

type LinkCodeProblem =
  'linkCodeExpired' | 'linkCodeUnknown' | 'deviceLinkedElsewhere';

/** Returns null when a request with the same code can still succeed. */
export function getLinkCodeProblem(error: unknown): LinkCodeProblem | null {
  const {code, fields} = getApiError(error) ?? {};
  if (
    code === 'linkCodeExpired' ||
    code === 'linkCodeUnknown' ||
    code === 'deviceLinkedElsewhere'
  ) {
    return code;
  }
  return fields?.code ? 'linkCodeUnknown' : null;
}
