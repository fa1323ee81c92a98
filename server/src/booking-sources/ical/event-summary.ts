import {optionalTextSchema} from '../source-values';

// Labels are compared in lower case and without diacritics. Vrbo writes them in the host's language.
const RESERVED_LABEL =
  /^(reserved|booked|reservee?|reservad[ao]|reserviert|gebucht|prenotat[ao]|riservat[ao]|gereserveerd|geboekt|reserverad|reserveret|reservert|varattu)$/;
const NON_STAY_LABEL =
  /not available|^(blocked|unavailable|closed|owner block|indisponible|indisponivel|no disponible|non disponibile|nicht verfugbar|niet beschikbaar|bloquee?|bloquead[ao]|blockiert|geblockt|gesperrt|bloccat[ao]|geblokkeerd|tentative|provisoire|provisional|provisori[ao]|provvisori[ao]|vorlaufig|voorlopig)\b/;
const NAME_SEPARATOR = / [-–—](?: |$)/;
const GIVEN_NAME = /^\p{L}[\p{L}\p{M}'’-]+$/u;
const TITLE =
  /^(mr|mrs|ms|miss|dr|mme|mlle|monsieur|madame|famille|sr|sra|familia|herr|frau|familie|the)$/i;

interface EventSummary {
  kind: 'reserved' | 'notStay' | 'unrecognized';
  guestFirstName: string | null;
}

/** Reads `<label>` or `<label> - <name>`. */
export function parseEventSummary(summary: unknown): EventSummary {
  const text = optionalTextSchema.parse(summary) ?? '';
  const [label = '', name = ''] = text.split(NAME_SEPARATOR);
  if (RESERVED_LABEL.test(normalizeLabel(label))) {
    return {kind: 'reserved', guestFirstName: getFirstName(name)};
  }
  const kind = NON_STAY_LABEL.test(normalizeLabel(text))
    ? 'notStay'
    : 'unrecognized';
  return {kind, guestFirstName: null};
}

function normalizeLabel(label: string): string {
  return label.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** The name is free text. A title precedes a surname, and `Surname, Given` starts with one. */
function getFirstName(name: string): string | null {
  const [firstWord = ''] = name.split(' ');
  return GIVEN_NAME.test(firstWord) && !TITLE.test(firstWord)
    ? firstWord
    : null;
}
