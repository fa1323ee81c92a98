import type {PropertySummary} from '../../../api/generated';

type SectionName = 'needsAttention' | 'byNextCheckout';

/** `endsCard` is false for a hotel room that the next room joins in one card. */
export type PropertyRow = {key: string} & (
  | {type: 'section'; name: SectionName}
  | {type: 'group'; name: string}
  | {type: 'property'; property: PropertySummary; endsCard: boolean}
);

/** Inserts section titles and hotel names. The server has put `properties` in order. */
export function buildPropertyRows(
  properties: PropertySummary[],
): PropertyRow[] {
  return properties.flatMap((property, index) => {
    const rows: PropertyRow[] = [];
    const previous = properties[index - 1];
    const section = getSectionName(property);
    if (!previous || getSectionName(previous) !== section) {
      rows.push({
        type: 'section',
        key: `section:${property.id}`,
        name: section,
      });
    }
    if (property.groupName && !isInSameCard(property, previous)) {
      rows.push({
        type: 'group',
        key: `group:${property.id}`,
        name: property.groupName,
      });
    }
    rows.push({
      type: 'property',
      key: property.id,
      property,
      endsCard: !isInSameCard(property, properties[index + 1]),
    });
    return rows;
  });
}

function getSectionName(property: PropertySummary): SectionName {
  return property.problems.length > 0 ? 'needsAttention' : 'byNextCheckout';
}

function isInSameCard(
  property: PropertySummary,
  neighbor: PropertySummary | undefined,
): boolean {
  return (
    property.groupName !== null &&
    neighbor?.groupName === property.groupName &&
    neighbor.connectionId === property.connectionId &&
    getSectionName(neighbor) === getSectionName(property)
  );
}
