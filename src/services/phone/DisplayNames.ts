/** `Hotel Marin · 204` for a hotel room, otherwise the property's name. */
export function getPropertyTitle(property: {
  name: string;
  groupName: string | null;
}): string {
  return joinDetails([property.groupName, property.name]);
}

export function getRunTitle(run: {
  propertyName: string;
  groupName: string | null;
}): string {
  return getPropertyTitle({name: run.propertyName, groupName: run.groupName});
}

export function getDeviceName(device: {
  roomLabel: string | null;
  model: string;
}): string {
  return device.roomLabel ?? device.model;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
